export * from "./showRecords";
