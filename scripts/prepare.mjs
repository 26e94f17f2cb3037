// npm runs this after every install in a checkout too, where a build would only be a delay.
const isPacking = ["pack", "publish"].includes(process.env.npm_command);
// npm sets this while it readies a clone for an install from a git URL.
const isGitInstall = "_PACOTE_NO_PREPARE_" in process.env;

// With -g, npm unpacks into its temporary clone and then deletes it.
if (isGitInstall && process.env.npm_config_global === "true") {
  console.error(
    "npm cannot install this git URL with -g. Leave out -g, or run `npm pack URL` and install that tarball with -g.",
  );
  process.exit(1);
}

if (isPacking || isGitInstall) await import("./build.mjs");
