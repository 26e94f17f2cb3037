export * from "./RecordDiscussion";
