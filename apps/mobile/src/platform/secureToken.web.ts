import { createStore, del, get, set } from "idb-keyval";
import type { SecureToken } from "./types";

// A browser has no keychain; its origin is the only guard.
const secrets = createStore("deulpan-session", "session");

export const secureToken: SecureToken = {
  read: async () => (await get<string>("token", secrets)) ?? null,
  write: (token) => set("token", token, secrets),
  clear: () => del("token", secrets),
};
