import { installPackages } from "./lib/install.js";
import { MOBILE, run } from "./lib/shell.js";

installPackages();
run(["expo start", ...process.argv.slice(2)].join(" "), { cwd: MOBILE });
