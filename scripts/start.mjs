import { runCli } from "./lib/runCli.mjs";

await runCli(["serve", ...process.argv.slice(2)]);
