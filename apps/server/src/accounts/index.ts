export * from "./author";
export * from "./authRoutes";
export * from "./linkRoutes";
export * from "./profileRoutes";
export { recogniseSessions } from "./sessions";
export * from "./sweep";
export { createUser, deleteUser, toPerson } from "./users";
