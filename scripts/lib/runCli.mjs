import path from "node:path";
import { pathToFileURL } from "node:url";
import { buildApp, buildServer, root, serverBundle } from "./steps.mjs";

/** Runs `deulpan ARGS` from a checkout, in this process, so that signals reach it. */
export async function runCli(args) {
  await buildServer();
  if (args.join(" ") === "serve") await buildApp();

  // npm moves to the checkout, but a path on the command line is relative to where it was typed.
  process.env.DATA_DIR ||= path.join(root, "data");
  process.chdir(process.env.INIT_CWD ?? ".");
  process.argv = [process.execPath, serverBundle, ...args];
  await import(pathToFileURL(serverBundle));
}
