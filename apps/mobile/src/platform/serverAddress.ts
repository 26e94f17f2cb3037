// A phone's project cannot be generated without the setting: see plugins/withPhoneSettings.js.
export const serverAddress: string = (
  process.env.EXPO_PUBLIC_API_URL ?? ""
).replace(/\/+$/, "");
