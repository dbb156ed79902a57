// Installs what the arguments name, or everything.
import { installBrowser, installPackages, installSqlite } from "./lib/install.js";

const names = process.argv.slice(2);

/** @param {string} name */
const isSelected = (name) => names.length === 0 || names.includes(name);

if (isSelected("packages")) installPackages();
if (isSelected("sqlite")) installSqlite();
if (isSelected("browser")) installBrowser();
