export * from "./ConfirmSheet";
export * from "./InlineError";
export * from "./LeaveGuard";
export * from "./MenuSheet";
export * from "./Notice";
export * from "./ShareButton";
export * from "./Sheet";
export * from "./Toasts";
