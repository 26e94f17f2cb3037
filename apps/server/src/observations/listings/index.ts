export * from "./codes";
export * from "./grid";
export * from "./relist";
export * from "./scopes";
