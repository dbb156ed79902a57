import type { Line } from "@panetally/contracts/billing/records";
import type { JobType } from "@panetally/contracts/jobs/records";
import { priceOf, sumOf } from "@panetally/contracts/numbers";
import {
  calculateNeeds,
  type JobNeeds,
  type NeedSources,
} from "@panetally/contracts/openings/needs";
import { planSurveyChanges } from "@panetally/contracts/openings/quote-lines";
import type { Opening } from "@panetally/contracts/openings/records";
import type { OpeningStyle } from "@panetally/contracts/openings/styles";
import type { Product } from "@panetally/contracts/products/records";
import { SIDE_SCALE } from "@panetally/contracts/stock/records";
import { calculateQuantity } from "@panetally/contracts/stock/sizes";

import type { Chance } from "./chance";
import { estimateCost, type Work } from "./jobs";
import type { SampleProducts } from "./products";
import type { SurveyedProduct } from "./stages";
import { counted, lineOf } from "./trades";

type Row = readonly [
  label: string,
  widthMm: number,
  heightMm: number,
  pieces: number,
  style: OpeningStyle,
];

type SurveyTemplate = {
  readonly type: JobType;
  readonly titles: ReadonlyArray<string>;
  /** A survey of fewer openings takes the last rows. */
  readonly rows: ReadonlyArray<Row>;
};

const SURVEYS: Readonly<Record<SurveyedProduct, SurveyTemplate>> = {
  sealedUnit: {
    type: "window",
    titles: ["Replace fogged units", "Upgrade to low-E units", "New sealed units"],
    rows: [
      ["Porch", 610, 1180, 1, "pane"],
      ["Laundry", 585, 890, 1, "pane"],
      ["Hall", 430, 1475, 1, "pane"],
      ["Bathroom", 860, 575, 1, "pane"],
      ["Study", 905, 1140, 1, "pane"],
      ["Garage", 1160, 560, 1, "pane"],
      ["Kitchen left", 1142, 1036, 1, "pane"],
      ["Kitchen right", 1138, 1036, 1, "pane"],
      ["Fanlights", 412, 286, 2, "pane"],
      ["Landing", 548, 1630, 1, "pane"],
      ["Back bedroom", 1085, 1140, 2, "pane"],
      ["Dining room", 1764, 1212, 1, "pane"],
    ],
  },
  casement: {
    type: "window",
    titles: ["Replacement windows", "New aluminum windows"],
    rows: [
      ["Kitchen", 1100, 1000, 1, "awningTop"],
      ["Dining room", 800, 1400, 2, "casementRight"],
      ["Pantry", 500, 700, 1, "casementLeft"],
      ["Cellar", 1000, 450, 2, "awningBottom"],
      ["Back bedroom", 700, 1100, 1, "casementLeft"],
      ["Front bedroom", 900, 1350, 2, "casementLeft"],
      ["Bathroom", 900, 550, 1, "awningTop"],
      ["Landing", 600, 1500, 1, "casementRight"],
      ["Stairwell", 1200, 900, 1, "awningBottom"],
      ["Study", 750, 1200, 1, "casementRight"],
    ],
  },
  mirror: {
    type: "mirror",
    titles: ["Mirrors made to measure"],
    rows: [
      ["Hall", 600, 1800, 1, "pane"],
      ["Closet doors", 580, 1950, 2, "pane"],
      ["Bathroom", 1500, 900, 1, "pane"],
    ],
  },
};

const EDGE_METRES_PER_OPENING = 2;

export type SurveyedWork = Work & { readonly openings: ReadonlyArray<Opening> };

/** What the job needs before anything is logged or ordered. */
export const calculateWorkNeeds = (
  { openings }: SurveyedWork,
  sources: Pick<NeedSources, "products" | "materials"> & Partial<NeedSources>,
): JobNeeds =>
  calculateNeeds({ openings, usages: [], orderedPieces: [], plannedPieces: [], ...sources });

function createSurveyLines(
  chance: Chance,
  openings: ReadonlyArray<Opening>,
  product: Product,
): ReadonlyArray<Line> {
  const { name, unit, unitPrice } = product;
  return planSurveyChanges([], { openings, products: [product] }).newGroups.map(({ sizes }) =>
    lineOf(
      chance,
      [name, unitPrice],
      { sizes, quantity: calculateQuantity(sizes, unit) ?? 0 },
      unit,
    ),
  );
}

/** A job whose stage has a survey gets openings, and the lines that follow from them. */
export function addSurvey(chance: Chance, work: Work, products: SampleProducts): SurveyedWork {
  if (work.stage.survey === undefined) return { ...work, openings: [] };

  const { product: productKey, openingCount } = work.stage.survey;
  const { type, titles, rows } = SURVEYS[productKey];
  const product = products[productKey];
  const toSide = (sideMm: number) => (sideMm + chance.between(-8, 8)) * SIDE_SCALE;
  const openings = rows
    .slice(-openingCount)
    .map(([label, width, height, pieces, style]): Opening => ({
      id: chance.id(),
      jobId: work.job.id,
      label,
      measure: "mm",
      width: toSide(width),
      height: toSide(height),
      pieces,
      style,
      productId: product.id,
      note: label === "Landing" ? "Needs the long ladder" : null,
      isLeftOut: false,
    }));
  const { fitting } = products;
  const lines = [
    ...createSurveyLines(chance, openings, product),
    lineOf(chance, [fitting.name, fitting.unitPrice], counted(openingCount + 1), fitting.unit),
  ];
  const price = sumOf(lines.map(({ quantity, unitPrice }) => priceOf(quantity, unitPrice)));
  const job = { ...work.job, title: chance.pick(titles), type, estimatedCost: estimateCost(price) };
  const survey = { ...work.survey, edge: counted(openingCount * EDGE_METRES_PER_OPENING) };
  return { ...work, job, survey, lines, openings };
}
