export * from "./claims";
export * from "./library";
export * from "./routes";
export { avatarUrlOf, type MediaViewRow } from "./view";
