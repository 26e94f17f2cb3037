export * from "./provider";
export * from "./routes";
