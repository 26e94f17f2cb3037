export * from "./useAccount";
export * from "./useAction";
export * from "./useAppNavigation";
export * from "./useAppStore";
export * from "./useFormats";
export * from "./useOnline";
export * from "./useTheme";
