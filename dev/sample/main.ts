import { join } from "node:path";

import { localDay } from "@panetally/contracts/days";

import { ONE_GLAZIER, sampleBusiness } from "./business";
import { writeSampleBackup } from "./write-backup";

const path = join(import.meta.dirname, "../../dist/panetally-sample.zip");
await writeSampleBackup(sampleBusiness({ ...ONE_GLAZIER, today: localDay(new Date()) }), path);
console.log(`Wrote two years of a made-up glazier's work to ${path}`);
console.log('To see it, open Panetally, choose "Restore from a backup" and pick that file.');
