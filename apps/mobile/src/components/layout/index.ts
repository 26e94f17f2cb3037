export * from "./Band";
export * from "./DetailLine";
export * from "./ScrollPage";
export * from "./Section";
export * from "./Separator";
export * from "./Stack";
