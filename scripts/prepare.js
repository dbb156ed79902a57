import { run } from "./lib/shell.js";

// npm runs this to pack the project or to install it from git, and both need the browser build.
// Bun runs it after every install, which does not.
const { PANETALLY_INSTALLING, npm_config_user_agent: client } = process.env;

// npm 10 runs this for `npm pack --ignore-scripts` too.
const isIgnored = process.env.npm_config_ignore_scripts === "true";

if (!isIgnored && !PANETALLY_INSTALLING && !client?.startsWith("bun/")) {
  // Standard output is left to `npm pack`, for the name of its file.
  run("node scripts/build.js", { stdio: ["ignore", process.stderr, "inherit"] });
}
