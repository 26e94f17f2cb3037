export * from "./DeleteRecordSheet";
export * from "./DeliveryLine";
export * from "./StatusStrip";
export * from "./UnsentMenu";
export * from "./unsentRows";
