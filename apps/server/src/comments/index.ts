export { addComment } from "./queries";
export * from "./routes";
