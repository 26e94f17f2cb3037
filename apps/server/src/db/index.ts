export * from "./batches";
export * from "./database";
export * from "./heavyReads";
export * from "./open";
export * from "./reusedQuery";
export type * from "./tables/accounts";
export type * from "./tables/community";
export type * from "./tables/observations";
export type * from "./tables/species";
