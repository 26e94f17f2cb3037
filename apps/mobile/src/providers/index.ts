export * from "./AppProviders";
export * from "./StartupGate";
