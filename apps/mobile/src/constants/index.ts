export * from "./routes";
export * from "./storageKeys";
export * from "./theme";
