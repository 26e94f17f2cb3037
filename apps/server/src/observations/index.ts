export { missionRecordCounts, speciesRecordsByMonth } from "./browse/counts";
export { browseRoutes } from "./browse/routes";
export {
  createRecord,
  deleteSomeRecordsOf,
  hideProtectedInMission,
  missionRulesOf,
  refreshProtection,
  removeFromMission,
  reviseRecord,
} from "./edits";
export { observationRoutes, type RecordListener } from "./routes";
export {
  canSee,
  findVisibleRecord,
  lockVisibleRecord,
  type StoredRecord,
} from "./store";
export { showRecord } from "./view";
