import type { Line } from "@panetally/contracts/billing/records";
import { priceOf, sumOf } from "@panetally/contracts/numbers";
import { planSurveyChanges } from "@panetally/contracts/openings/quote-lines";
import type { Opening } from "@panetally/contracts/openings/records";
import type { OpeningStyle } from "@panetally/contracts/openings/styles";
import type { Product } from "@panetally/contracts/products/records";
import { SIDE_SCALE } from "@panetally/contracts/stock/records";
import { calculateQuantity } from "@panetally/contracts/stock/sizes";

import type { Chance } from "./chance";
import { estimateCost, type Work } from "./jobs";
import type { SampleProducts } from "./products";
import { counted, lineOf } from "./trades";

type Row = readonly [
  label: string,
  widthMm: number,
  heightMm: number,
  pieces: number,
  style: OpeningStyle,
];

const SURVEYS: Readonly<
  Record<"sealedUnit" | "casement", { title: string; rows: ReadonlyArray<Row> }>
> = {
  sealedUnit: {
    title: "Replace fogged units",
    rows: [
      ["Kitchen left", 1142, 1036, 1, "pane"],
      ["Kitchen right", 1138, 1036, 1, "pane"],
      ["Fanlights", 412, 286, 2, "pane"],
      ["Dining room", 1764, 1212, 1, "pane"],
      ["Landing", 548, 1630, 1, "pane"],
      ["Back bedroom", 1085, 1140, 2, "pane"],
    ],
  },
  casement: {
    title: "New windows, upper floor",
    rows: [
      ["Front bedroom", 900, 1350, 2, "casementLeft"],
      ["Study", 750, 1200, 1, "casementRight"],
      ["Bathroom", 900, 550, 1, "awningTop"],
      ["Landing", 600, 1500, 1, "casementRight"],
    ],
  },
};

export type SurveyedWork = Work & { readonly openings: ReadonlyArray<Opening> };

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

/** A job whose stage names a surveyed product gets openings, and the lines that follow from them. */
export function addSurvey(chance: Chance, work: Work, products: SampleProducts): SurveyedWork {
  const productKey = work.stage.surveyedProduct;
  if (productKey === undefined) return { ...work, openings: [] };

  const { title, rows } = SURVEYS[productKey];
  const product = products[productKey];
  const toSide = (sideMm: number) => (sideMm + chance.between(-8, 8)) * SIDE_SCALE;
  const openings = rows.map(([label, width, height, pieces, style]): Opening => ({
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
    lineOf(chance, [fitting.name, fitting.unitPrice], counted(rows.length), fitting.unit),
  ];
  const price = sumOf(lines.map(({ quantity, unitPrice }) => priceOf(quantity, unitPrice)));
  const job = { ...work.job, title, type: "window", estimatedCost: estimateCost(price) } as const;
  return { ...work, job, lines, openings };
}
