export { agree, suggest } from "./naming";
export * from "./routes";
