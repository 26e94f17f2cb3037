// app.config.ts refuses to build for a phone without the setting.
export const serverAddress: string = (
  process.env.EXPO_PUBLIC_API_URL ?? ""
).replace(/\/+$/, "");
