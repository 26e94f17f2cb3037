import { spawnSync } from "node:child_process";
import { buildApp, buildServer, root } from "./lib/steps.mjs";

function run(script) {
  console.log(`\n▸ npm run ${script}`);
  const { status } = spawnSync(`npm run --silent ${script}`, {
    cwd: root,
    shell: true,
    stdio: "inherit",
  });
  if (status !== 0) process.exit(status ?? 1);
}

await buildServer();

if (!process.env.REFERENCE_DATA) {
  console.log(
    "REFERENCE_DATA is not set, so the tests that need the reference files are skipped.",
  );
}
["check:format", "check:lint", "check:types", "test:node", "test:app"].forEach(
  run,
);

// Imported only now, since it needs the packages that were just installed.
const { chromiumPath } = await import("./chromium.mjs");
if (chromiumPath) {
  await buildApp();
  run("test:browser");
} else {
  console.error(
    "\nThe browser tests were skipped: no Chromium was found. Install it (Debian: apt-get install chromium fonts-noto-cjk), or set CHROMIUM_PATH to Chrome or Chromium.",
  );
  if (process.env.CI) process.exit(1);
}
