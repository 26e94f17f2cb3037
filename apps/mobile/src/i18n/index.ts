export * from "./formats";
export * from "./nationalStatus";
export * from "./setup";
export * from "./shortCount";
