export * from "./MyRecords";
export * from "./ProfileActions";
