import type { BusinessRecords } from "@panetally/contracts/backup/format";
import { advanceSequences } from "@panetally/contracts/backup/sequences";
import type { Client } from "@panetally/contracts/clients/records";
import { addDays, type Day } from "@panetally/contracts/days";
import { firstSettings } from "@panetally/contracts/settings/defaults";

import { chanceFrom } from "./chance";
import { BUSINESS, sampleClient } from "./clients";
import { createSampleDocuments, SALES_TAX } from "./documents";
import { sampleExpenses } from "./expenses";
import { sampleWork } from "./jobs";
import { SHELVES } from "./materials";
import { samplePhotos } from "./photos";
import { stagesOf } from "./stages";
import { sampleStock } from "./stock";
import { createSampleVisits } from "./visits";

export type SampleSize = {
  readonly jobs: number;
  readonly years: number;
  readonly today: Day;
  readonly seed?: number;
  /** Multiplies the prices on the jobs' lines. */
  readonly priceFactor?: number;
};

const JOBS_PER_CLIENT = 5;
const JOBS_PER_MATERIAL = 20;
const USAGES_PER_JOB = 4;

/** A made-up glazier's books. At every size, a job brings one invoice and two expenses. */
export const sampleBusiness = ({
  jobs,
  years,
  today,
  seed = 1,
  priceFactor = 1,
}: SampleSize): BusinessRecords => {
  const chance = chanceFrom(seed);
  const settings = {
    ...firstSettings({ language: "en", currency: { symbol: "$", decimals: 2 } }),
    defaultTaxPercent: 8000,
    defaultTaxParts: SALES_TAX,
    taxes: [SALES_TAX],
    business: BUSINESS,
  };

  const clients: Array<Client> = [];
  const newClient = (day: Day): Client => {
    const client = sampleClient(chance, clients.length, `${day}T10:00:00.000Z`);
    clients.push(client);
    return client;
  };
  const works = stagesOf(jobs, years * 365).map((stage, index) => {
    const isNew = index % JOBS_PER_CLIENT === 0;
    const client = isNew ? newClient(addDays(today, -stage.age)) : chance.pick(clients);
    return sampleWork(chance, client, stage, today, priceFactor);
  });

  const jobPhoto = samplePhotos(chance, works);
  const stock = sampleStock(chance, works, {
    materials: Math.max(SHELVES.length, Math.round(jobs / JOBS_PER_MATERIAL)),
    usages: jobs * USAGES_PER_JOB,
  });
  const lists = {
    client: clients,
    job: works.map(({ job }) => job),
    jobPhoto,
    ...stock,
    ...sampleExpenses(chance, works, stock.stockAdjustment),
    ...createSampleDocuments({ chance, settings, today }, works),
    visit: createSampleVisits(chance, works, today),
  };
  const documentNumbers = [...lists.invoice, ...lists.quote, ...lists.creditNote].map(
    ({ number }) => number,
  );
  return { settings: advanceSequences(settings, documentNumbers), lists };
};
