// Checks the upgrade of ten years of records that release 1's own code wrote. It needs the git history.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { localDay } from "@panetally/contracts/days";

import { checkBrowserUpgrade } from "./browser-check";
import { checkDatabaseUpgrade } from "./database-check";
import { createRelease1Business } from "./release-1";

const temporaryDirectory = mkdtempSync(join(tmpdir(), "panetally-upgrade-"));
process.on("exit", () => rmSync(temporaryDirectory, { recursive: true, force: true }));

const today = localDay(new Date());
const business = await createRelease1Business(temporaryDirectory, today);
const upgradedDirectory = await checkDatabaseUpgrade(business, today);
await checkBrowserUpgrade(business, upgradedDirectory, temporaryDirectory);
