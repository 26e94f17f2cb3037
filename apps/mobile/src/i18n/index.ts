export * from "./formats";
export * from "./setup";
