export { joinMission } from "./membership";
export { closeMissionsOf, createMission } from "./organising";
export { readMission } from "./queries";
export * from "./routes";
