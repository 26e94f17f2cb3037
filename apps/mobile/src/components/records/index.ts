export * from "./PagedList";
export * from "./RecordLine";
export * from "./RecordLink";
export * from "./RecordMarks";
export * from "./RecordQueryList";
export * from "./SpeciesHeadline";
export * from "./StaleNotice";
