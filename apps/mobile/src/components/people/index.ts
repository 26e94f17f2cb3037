export * from "./PersonLink";
