export * from "./Avatar";
export * from "./Button";
export * from "./Icon";
export * from "./IconButton";
export * from "./Text";
export * from "./Touchable";
