import { installPackages } from "./lib/install.js";
import { MOBILE, run } from "./lib/shell.js";

installPackages();
run(["expo export --platform web", ...process.argv.slice(2)].join(" "), { cwd: MOBILE });
