export * from "./JoinedMissions";
export * from "./MissionForm";
export * from "./MissionList";
export * from "./MissionMap";
export * from "./MissionSummary";
export * from "./MissionTagField";
