export * from "./deletions";
export { missionRulesOf } from "./missionTags";
export * from "./ownerEdits";
export * from "./revisions";
