export * from "./MyRecords";
