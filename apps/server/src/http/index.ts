export * from "./api";
export * from "./caller";
export * from "./htmlPage";
export * from "./refusal";
export * from "./seqPages";
