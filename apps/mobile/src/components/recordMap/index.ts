export { RecordMap } from "./RecordMap";
