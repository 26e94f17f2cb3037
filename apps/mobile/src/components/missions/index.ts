export * from "./JoinedMissions";
export * from "./MissionList";
export * from "./MissionSummary";
export * from "./MissionTagField";
