import { buildApp, buildServer } from "./lib/steps.mjs";

await buildServer();
await buildApp();
