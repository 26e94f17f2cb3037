// npm runs this after every install in a checkout too, where a build would only be a delay.
const isPacking = ["pack", "publish"].includes(process.env.npm_command);
// npm sets this while it readies a clone for an install from a git URL.
const isGitInstall = "_PACOTE_NO_PREPARE_" in process.env;

if (isPacking || isGitInstall) await import("./build.mjs");
