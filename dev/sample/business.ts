import type { BusinessRecords } from "@panetally/contracts/backup/format";
import { advanceSequences } from "@panetally/contracts/backup/sequences";
import type { Client } from "@panetally/contracts/clients/records";
import { addDays, type Day } from "@panetally/contracts/days";
import { ImageId, LetterheadId } from "@panetally/contracts/ids";
import type { Settings } from "@panetally/contracts/settings/records";
import { createLetterheadContent } from "@panetally/services/documents/letterheads";
import { createCountrySettings } from "@panetally/services/settings/country-defaults";

import { addSampleBranding, createSampleLogo } from "./branding";
import { chanceFrom } from "./chance";
import { BUSINESS, sampleClient } from "./clients";
import { addSampleCutting } from "./cutting";
import { createSampleDocuments, SALES_TAX } from "./documents";
import { sampleExpenses } from "./expenses";
import { sampleWork } from "./jobs";
import { SHELVES } from "./materials";
import { createSampleOrders } from "./orders";
import { samplePhotos } from "./photos";
import { createSampleProducts } from "./products";
import { stagesOf } from "./stages";
import { sampleStock } from "./stock";
import { addSurvey } from "./surveys";
import { createSampleVisits } from "./visits";

export type SampleSize = {
  readonly jobs: number;
  readonly years: number;
  readonly today: Day;
  readonly seed?: number;
  /** Multiplies the prices on the jobs' lines. */
  readonly priceFactor?: number;
  /** Replaces the settings of a business in the United States. */
  readonly overrides?: Partial<Settings>;
};

const LOGO_ID = ImageId.make("00000000-0000-4000-8000-000000000001");
const LETTERHEAD_ID = LetterheadId.make("00000000-0000-4000-8000-000000000002");
const JOBS_PER_CLIENT = 5;
const JOBS_PER_MATERIAL = 20;
const USAGES_PER_JOB = 4;
const CUTTING_SEED_OFFSET = 1_000_000;

/** A made-up glazier's books. At every size, a job brings one invoice and two expenses. */
export const sampleBusiness = ({
  jobs,
  years,
  today,
  seed = 1,
  priceFactor = 1,
  overrides,
}: SampleSize): BusinessRecords => {
  const chance = chanceFrom(seed);
  const logo = createSampleLogo(LOGO_ID);
  const settings: Settings = {
    ...addSampleBranding(createCountrySettings({ language: "en", region: "US" }), logo.id),
    countryStatus: "confirmed",
    unitSystem: "metric",
    defaultTaxPercent: 8000,
    defaultTaxParts: SALES_TAX,
    taxes: [SALES_TAX],
    business: BUSINESS,
    ...overrides,
  };
  const letterhead = { ...createLetterheadContent(settings, settings.language), id: LETTERHEAD_ID };

  const clients: Array<Client> = [];
  const newClient = (day: Day): Client => {
    const client = sampleClient(chance, clients.length, `${day}T10:00:00.000Z`);
    clients.push(client);
    return client;
  };
  const plainWorks = stagesOf(jobs, years * 365).map((stage, index) => {
    const isNew = index % JOBS_PER_CLIENT === 0;
    const client = isNew ? newClient(addDays(today, -stage.age)) : chance.pick(clients);
    return sampleWork(chance, client, stage, today, priceFactor);
  });

  const jobPhoto = samplePhotos(chance, plainWorks);
  const stock = sampleStock(chance, plainWorks, {
    materials: Math.max(SHELVES.length, Math.round(jobs / JOBS_PER_MATERIAL)),
    usages: jobs * USAGES_PER_JOB,
  });
  const products = createSampleProducts(chance, stock.material, priceFactor);
  const product = Object.values(products);
  const works = plainWorks.map((work) => addSurvey(chance, work, products));
  const lists = {
    client: clients,
    job: works.map(({ job }) => job),
    jobPhoto,
    image: [logo],
    letterhead: [letterhead],
    // A seed of its own keeps the other records independent of the optimiser's layouts.
    ...addSampleCutting(chanceFrom(seed + CUTTING_SEED_OFFSET), stock, works, products),
    ...sampleExpenses(chance, works, stock.stockAdjustment),
    ...createSampleDocuments({ chance, settings, today, letterheadId: letterhead.id }, works),
    product,
    opening: works.flatMap(({ openings }) => openings),
    ...createSampleOrders({ chance, products: product, orderPrefix: settings.orderPrefix }, works),
    visit: createSampleVisits(chance, works, today),
  };
  const documentNumbers = [
    ...lists.invoice,
    ...lists.quote,
    ...lists.creditNote,
    ...lists.order,
  ].map(({ number }) => number);
  return { settings: advanceSequences(settings, documentNumbers), lists };
};
