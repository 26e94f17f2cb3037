import { runCli } from "./lib/runCli.mjs";

await runCli(process.argv.slice(2));
