export const serverAddress: string = (
  process.env.EXPO_PUBLIC_API_URL || window.location.origin
).replace(/\/+$/, "");
