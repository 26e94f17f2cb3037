export * from "./RecordPage";
