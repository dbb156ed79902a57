import type { Line } from "@panetally/contracts/billing/records";
import type { Client } from "@panetally/contracts/clients/records";
import type { Day } from "@panetally/contracts/days";
import { applyMaterialsCost, followMaterials } from "@panetally/contracts/jobs/costs";
import type { Job, JobType } from "@panetally/contracts/jobs/records";
import { priceOf, sumOf } from "@panetally/contracts/numbers";
import type { MaterialUsage } from "@panetally/contracts/stock/records";
import { sumUsageCosts } from "@panetally/contracts/stock/usage";
import * as Arrays from "effect/Array";

import { getWorkingDay } from "./calendar";
import type { Chance } from "./chance";
import { isHome } from "./clients";
import type { Stage } from "./stages";
import { linesFor, REPAIRS, surveyOf, TRADES, type Survey } from "./trades";

/** A job, with what its paperwork and its materials follow from. */
export type Work = {
  readonly job: Job;
  readonly client: Client;
  readonly stage: Stage;
  readonly survey: Survey;
  readonly lines: ReadonlyArray<Line>;
  readonly enteredOn: Day;
  /** Null until work has begun. */
  readonly workedOn: Day | null;
};

const HOME_TYPES: ReadonlyArray<JobType> = [
  "window",
  "window",
  "door",
  "mirror",
  "railing",
  "slidingDoor",
  "skylight",
  "showerEnclosure",
  "showerEnclosure",
];
const BUSINESS_TYPES: ReadonlyArray<JobType> = ["door", "facade", "glassPartition", "awning"];
/** These jobs have one pane, and the others two. */
const LARGE_PANE_TYPES: ReadonlyArray<JobType> = ["facade", "door", "slidingDoor"];
const NOTES = [
  "Opening is out of square: measure again before ordering.",
  "Second floor, no lift. Bring suction cups and a second pair of hands.",
  "Match the color of the existing frames.",
  "Access only before 10:00.",
];

const pickSubject = (
  chance: Chance,
  client: Client,
  isRepair: boolean,
): readonly [JobType, string] => {
  if (isRepair) return chance.pick(REPAIRS);
  const type = chance.pick(isHome(client) ? HOME_TYPES : BUSINESS_TYPES);
  return [type, chance.pick(TRADES[type].titles)];
};

export const estimateCost = (price: number): number => Math.round((price * 0.35) / 1000) * 1000;

export const sampleWork = (
  chance: Chance,
  client: Client,
  stage: Stage,
  today: Day,
  priceFactor: number,
): Work => {
  const { status, age, lead } = stage;
  const isRepair = stage.quote === undefined;
  const [type, title] = pickSubject(chance, client, isRepair);
  const paneCount = isRepair || LARGE_PANE_TYPES.includes(type) ? 1 : 2;
  const survey = surveyOf(chance, type, paneCount);
  const lines = linesFor(chance, type, survey).map((line) => ({
    ...line,
    unitPrice: line.unitPrice * priceFactor,
  }));
  const price = sumOf(lines.map(({ quantity, unitPrice }) => priceOf(quantity, unitPrice)));

  const enteredOn = getWorkingDay(today, -age);
  const hasBegun = status === "inProgress" || status === "completed";
  const workedOn = hasBegun ? getWorkingDay(today, Math.min((lead ?? 0) - age, -1)) : null;
  const createdAt = `${enteredOn}T10:${chance.between(10, 59)}:00.000Z`;
  const updatedAt = chance.momentOn(workedOn ?? enteredOn);
  const isDone = status === "completed";
  const job: Job = {
    id: chance.id(),
    clientId: client.id,
    title,
    type,
    status,
    siteAddress: client.address,
    scheduledDate: lead === undefined ? null : getWorkingDay(today, lead - age),
    completedAt: isDone ? updatedAt : null,
    estimatedCost: estimateCost(price),
    actualCost: null,
    costSource: null,
    notes: chance.oneIn(4) ? chance.pick(NOTES) : null,
    isNoCharge: false,
    signature: null,
    needsInvoice: isDone && stage.invoice === undefined,
    createdAt,
    updatedAt,
  };
  return { job, client, stage, survey, lines, enteredOn, workedOn };
};

/** A completed job takes its usages as its actual cost. An open one does once they reach its estimate. */
export function applyUsageCosts(
  jobs: ReadonlyArray<Job>,
  usages: ReadonlyArray<MaterialUsage>,
): ReadonlyArray<Job> {
  const usagesByJobId = Arrays.groupBy(usages, ({ jobId }): string => jobId);
  return jobs.map((job) => {
    const materialsCost = sumUsageCosts(usagesByJobId[job.id] ?? []);
    return job.status === "completed"
      ? followMaterials(job, materialsCost)
      : applyMaterialsCost({ job, materialsCost: 0 }, { job, materialsCost });
  });
}
