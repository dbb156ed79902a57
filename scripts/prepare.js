import { run } from "./lib/shell.js";

// npm runs this to pack the project or to install it from git, and both need the browser build.
// Bun runs it after every install, which does not.
const { PANETALLY_INSTALLING, npm_config_user_agent: client } = process.env;

if (!PANETALLY_INSTALLING && !client?.startsWith("bun/")) {
  // Standard output is left to `npm pack`, for the name of its file.
  run("node scripts/build.js", { stdio: ["ignore", process.stderr, "inherit"] });
}
