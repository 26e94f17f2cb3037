export * from "./Navigation";
