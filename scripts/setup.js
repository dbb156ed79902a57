import { installBrowser, installPackages, installSqlite } from "./lib/install.js";

installPackages();
installSqlite();
if (!process.argv.includes("--no-browser")) installBrowser();
