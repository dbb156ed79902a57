import { installPackages } from "./lib/install.js";
import { MOBILE, run } from "./lib/shell.js";

// `npm test` passes this, because its other steps are reading node_modules.
const NO_INSTALL = "--no-install";

if (!process.argv.includes(NO_INSTALL)) installPackages();
const exportOptions = process.argv.slice(2).filter((option) => option !== NO_INSTALL);
run(["expo export --platform web", ...exportOptions].join(" "), { cwd: MOBILE });
