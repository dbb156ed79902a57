import type { BusinessRecords } from "@panetally/contracts/backup/format";
import { advanceSequences } from "@panetally/contracts/backup/sequences";
import type { Client } from "@panetally/contracts/clients/records";
import { addMonths, daysBetween, monthOf, type Day } from "@panetally/contracts/days";
import { ImageId, LetterheadId } from "@panetally/contracts/ids";
import { MONTHS_PER_YEAR } from "@panetally/contracts/reports/periods";
import type { Settings } from "@panetally/contracts/settings/records";
import { createLetterheadContent } from "@panetally/services/documents/letterheads";
import { createCountrySettings } from "@panetally/services/settings/country-defaults";

import { addSampleBranding, createSampleLogo } from "./branding";
import { getWorkingDay } from "./calendar";
import { chanceFrom, nth, type Chance } from "./chance";
import { BUSINESS, isHome, sampleClient } from "./clients";
import { createSampleCutting } from "./cutting";
import { listDemands } from "./demands";
import { createSampleDocuments, SALES_TAX, TAX_PERCENT } from "./documents";
import { createExpenseCategories, createSampleExpenses } from "./expenses";
import { applyUsageCosts, sampleWork, type Work } from "./jobs";
import { sampleMaterial, SHELVES } from "./materials";
import { createSampleOrders } from "./orders";
import { samplePhotos } from "./photos";
import { createSampleProducts } from "./products";
import { listStages } from "./stages";
import { createSampleStock } from "./stock";
import { addStockSize } from "./stock-sizes";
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

/** What `npm run sample` writes: 15 jobs a month. */
export const ONE_GLAZIER = { jobs: 360, years: 2 } as const;

/** Every fifth job adds a client. A surveyed job is always at a home. */
function createWorks(
  chance: Chance,
  { jobs, years, today, priceFactor = 1 }: SampleSize,
): { clients: ReadonlyArray<Client>; works: ReadonlyArray<Work> } {
  const firstDay = addMonths(`${monthOf(today)}-01`, 1 - years * MONTHS_PER_YEAR);
  const clients: Array<Client> = [];
  const homes: Array<Client> = [];
  const works = listStages(jobs, daysBetween(firstDay, today)).map((stage, index) => {
    let client: Client;
    if (index % JOBS_PER_CLIENT === 0) {
      const createdAt = `${getWorkingDay(today, -stage.age)}T10:00:00.000Z`;
      client = sampleClient(chance, clients.length, createdAt);
      clients.push(client);
      if (isHome(client)) homes.push(client);
    } else client = chance.pick(clients);
    if (stage.survey !== undefined && !isHome(client)) client = chance.pick(homes);
    return sampleWork(chance, client, stage, today, priceFactor);
  });
  return { clients, works };
}

/**
 * A made-up glazier's books, which open on the first of a month. At every size, a job brings one
 * invoice, four usages and two expenses.
 */
export const sampleBusiness = (size: SampleSize): BusinessRecords => {
  const { jobs, today, seed = 1, priceFactor = 1, overrides } = size;
  const chance = chanceFrom(seed);
  const logo = createSampleLogo(LOGO_ID);
  const settings: Settings = {
    ...addSampleBranding(createCountrySettings({ language: "en", region: "US" }), logo.id),
    countryStatus: "confirmed",
    unitSystem: "metric",
    defaultTaxPercent: TAX_PERCENT,
    defaultTaxParts: SALES_TAX,
    taxes: [SALES_TAX],
    business: BUSINESS,
    ...overrides,
  };
  const letterhead = { ...createLetterheadContent(settings, settings.language), id: LETTERHEAD_ID };

  const { clients, works: plainWorks } = createWorks(chance, size);
  const materials = Array.from(
    { length: Math.max(SHELVES.length, Math.round(jobs / JOBS_PER_MATERIAL)) },
    (_, index) => addStockSize(sampleMaterial(chance, index, nth(plainWorks, 0).job.createdAt)),
  );
  const products = createSampleProducts(chance, materials, priceFactor);
  const product = Object.values(products);
  const works = plainWorks.map((work) => addSurvey(chance, work, products));

  // A seed of its own keeps the other records independent of the optimiser's layouts.
  const cutting = createSampleCutting(
    {
      chance: chanceFrom(seed + CUTTING_SEED_OFFSET),
      materials,
      casement: products.casement,
      today,
    },
    works,
  );
  const demands = listDemands(chance, works, materials, cutting.demands, jobs * USAGES_PER_JOB);
  const stock = createSampleStock(chance, materials, demands, cutting.offcut);
  const expenseCategory = createExpenseCategories(chance);
  const buying = createSampleOrders(
    {
      chance,
      products: product,
      orderPrefix: settings.orderPrefix,
      today,
      categoryId: nth(expenseCategory, 0).id,
    },
    works,
    stock,
  );
  const lists = {
    client: clients,
    job: applyUsageCosts(
      works.map(({ job }) => job),
      stock.materialUsage,
    ),
    jobPhoto: samplePhotos(chance, works),
    image: [logo],
    letterhead: [letterhead],
    material: stock.material,
    materialUsage: stock.materialUsage,
    stockAdjustment: buying.stockAdjustment,
    offcut: cutting.offcut,
    cutPlan: cutting.cutPlan,
    cutList: cutting.cutList,
    expenseCategory,
    expense: createSampleExpenses(
      { chance, categories: expenseCategory, today },
      works,
      stock.purchases,
      buying.expense,
    ),
    ...createSampleDocuments({ chance, settings, today, letterheadId: letterhead.id }, works),
    product,
    opening: works.flatMap(({ openings }) => openings),
    supplier: buying.supplier,
    order: buying.order,
    delivery: buying.delivery,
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
