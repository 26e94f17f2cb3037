export * from "./JoinedMissions";
export * from "./MissionForm";
export * from "./MissionList";
export * from "./MissionSummary";
export * from "./MissionTagField";
