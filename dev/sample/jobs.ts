import type { Line } from "@panetally/contracts/billing/records";
import type { Client } from "@panetally/contracts/clients/records";
import { addDays, type Day } from "@panetally/contracts/days";
import { JOB_TYPES, type Job, type JobType } from "@panetally/contracts/jobs/records";
import { priceOf, sumOf } from "@panetally/contracts/numbers";

import type { Chance } from "./chance";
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

const MOST_ASKED: ReadonlyArray<JobType> = ["window", "window", "showerEnclosure", "slidingDoor"];
const NOTES = [
  "Opening is out of square: measure again before ordering.",
  "Second floor, no lift. Bring suction cups and a second pair of hands.",
  "Match the color of the existing frames.",
  "Access only before 10:00.",
];

const subjectOf = (chance: Chance, isRepair: boolean): readonly [JobType, string] => {
  if (isRepair) return chance.pick(REPAIRS);
  const type = chance.pick([...JOB_TYPES, ...MOST_ASKED]);
  return [type, chance.pick(TRADES[type].titles)];
};

export const estimateCost = (price: number): number => Math.round((price * 0.45) / 1000) * 1000;

export const sampleWork = (
  chance: Chance,
  client: Client,
  stage: Stage,
  today: Day,
  priceFactor: number,
): Work => {
  const { status, age, lead } = stage;
  const isRepair = stage.quote === undefined;
  const [type, title] = subjectOf(chance, isRepair);
  const survey = surveyOf(chance, type, isRepair ? 1 : chance.between(1, 3));
  const lines = linesFor(chance, type, survey).map((line) => ({
    ...line,
    unitPrice: line.unitPrice * priceFactor,
  }));
  const price = sumOf(lines.map(({ quantity, unitPrice }) => priceOf(quantity, unitPrice)));

  const enteredOn = addDays(today, -age);
  const hasBegun = status === "inProgress" || status === "completed";
  const workedOn = hasBegun ? addDays(enteredOn, Math.min(lead ?? 0, age - 1)) : null;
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
    scheduledDate: lead === undefined ? null : addDays(enteredOn, lead),
    completedAt: isDone ? updatedAt : null,
    estimatedCost: estimateCost(price),
    actualCost:
      isDone && !chance.oneIn(4) ? Math.round((price * chance.between(40, 54)) / 100) : null,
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
