export * from "./RecordForm";
