export { suggest } from "./naming";
export * from "./routes";
