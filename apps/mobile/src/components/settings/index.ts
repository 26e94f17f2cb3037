export * from "./SettingLine";
export * from "./StorageSection";
