import { Platform } from "react-native";

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

const items = new Map<string, { value: string; keychainAccessible?: number }>();

export const keychain = {
  locked: false,
  reset() {
    items.clear();
    keychain.locked = false;
  },
};

export async function getItemAsync(key: string) {
  const item = items.get(key);
  const hidden =
    item && item.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  if (Platform.OS === "ios" && keychain.locked && hidden)
    throw new Error("User interaction is not allowed.");
  return item?.value ?? null;
}

export async function setItemAsync(key: string, value: string, options = {}) {
  items.set(key, { value, ...options });
}

export async function deleteItemAsync(key: string) {
  items.delete(key);
}
