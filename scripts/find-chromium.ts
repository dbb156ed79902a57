import { findChromium } from "../test/lib/chromium";

const path = findChromium();
if (path) console.log(path);
else process.exitCode = 1;
