export * from "./bus";
export * from "./routes";
export * from "./sockets";
