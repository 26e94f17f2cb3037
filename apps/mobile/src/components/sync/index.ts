export * from "./DeleteRecordSheet";
export * from "./DeliveryLine";
export * from "./StatusStrip";
export * from "./UnsentMenu";
export * from "./unsentRows";
export { deliveryText, reasonText } from "./syncTexts";
