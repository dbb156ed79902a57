import { join } from "node:path";

import { localDay } from "@panetally/contracts/days";

import { sampleBusiness } from "./business";
import { writeSampleBackup } from "./write-backup";

const path = join(import.meta.dirname, "../../dist/panetally-sample.zip");
await writeSampleBackup(sampleBusiness({ jobs: 300, years: 1, today: localDay(new Date()) }), path);
console.log(`Wrote a year of a made-up glazier's work to ${path}`);
console.log('To see it, open Panetally, choose "Restore from a backup" and pick that file.');
