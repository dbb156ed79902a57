import { join } from "node:path";
import { pathToFileURL } from "node:url";

import type { Day } from "@panetally/contracts/days";

import { bundleBaselineServices } from "../bench/service-bundles";
import { readFigures, type Figures } from "./figures";

export type Release1Business = {
  /** The database and the photos, as the app leaves them. */
  readonly directory: string;
  readonly backupPath: string;
  readonly figures: Figures;
};

/** Has release 1's own code generate ten years of its sample, restore it, and report on it. */
export async function createRelease1Business(
  temporaryDirectory: string,
  today: Day,
): Promise<Release1Business> {
  const { path } = await bundleBaselineServices(temporaryDirectory);
  const release1 = await import(pathToFileURL(path).href);
  const directory = join(temporaryDirectory, "release-1");
  const backupPath = join(temporaryDirectory, "release-1.zip");

  const business = release1.sampleBusiness({ jobs: 10_000, years: 10, today });
  await release1.writeSampleBackup(business, backupPath);
  const { restore, read, database } = await release1.booksIn(directory);
  await restore(backupPath);
  const figures = await readFigures(today, {
    readDashboard: () => read(release1.dashboardFigures, { today }),
    readYear: (year) => read(release1.yearReport, { year }),
  });
  database.close();
  return { directory, backupPath, figures };
}
