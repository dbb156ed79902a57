import { expect, test } from "vitest";

import { anId, anOpening, aProduct } from "../../../persistence/test/lib/builders";
import type { JobId } from "../../src/ids";
import {
  createSurveyLine,
  detachOpenings,
  isQuoteOutdated,
  planSurveyChanges,
  type Survey,
} from "../../src/openings/quote-lines";
import type { Opening } from "../../src/openings/records";
import { SIDE_SCALE } from "../../src/stock/records";

const jobId = anId<JobId>();
const product = aProduct({ step: 50 * SIDE_SCALE, minimum: 300 });
const TERMS = {
  settings: { pricesIncludeTax: false },
  document: { pricesIncludeTax: false, taxPercent: 20_000, taxParts: null },
};
const kitchen = anOpening({
  jobId,
  label: "Kitchen",
  productId: product.id,
  width: 1201 * SIDE_SCALE,
});
const hall = anOpening({ jobId, label: "Hall", productId: product.id });

const createSurvey = (...openings: Opening[]): Survey => ({ openings, products: [product] });
const quoteSurvey = (survey: Survey, terms = TERMS) =>
  planSurveyChanges([], survey).newGroups.map((group) => createSurveyLine(group, terms, "Glazing"));
const listLabels = (lines: ReturnType<typeof quoteSurvey>, survey: Survey) =>
  planSurveyChanges(lines, survey).lineSizes.map((sizes) => sizes?.rows.map(({ label }) => label));

test("the openings of a product make one line at its charged quantity", () => {
  expect(quoteSurvey(createSurvey(kitchen, hall))).toMatchObject([
    { description: "Sealed unit", quantity: 2205, unit: "m2", unitPrice: 100_00 },
  ]);
});

test("openings without a product make one line by area that has no price", () => {
  const [line] = quoteSurvey(createSurvey(anOpening({ jobId, pieces: 2 })));
  expect(line).toEqual({
    description: "Glazing",
    quantity: 2160,
    unit: "m2",
    sizes: expect.anything(),
  });
});

test("a list price without tax gains it on a quote whose prices include tax", () => {
  const terms = { ...TERMS, document: { ...TERMS.document, pricesIncludeTax: true } };
  expect(quoteSurvey(createSurvey(hall), terms)).toMatchObject([{ unitPrice: 120_00 }]);
});

test("a new opening joins the line of its product", () => {
  expect(listLabels(quoteSurvey(createSurvey(kitchen)), createSurvey(kitchen, hall))).toEqual([
    ["Kitchen", "Hall"],
  ]);
});

test("a line whose openings are all deleted is dropped", () => {
  expect(planSurveyChanges(quoteSurvey(createSurvey(kitchen)), createSurvey()).lineSizes).toEqual([
    null,
  ]);
});

test("an opening with another product leaves its line for a new one", () => {
  const changes = planSurveyChanges(
    quoteSurvey(createSurvey(kitchen, hall)),
    createSurvey(kitchen, { ...hall, productId: null }),
  );
  expect(changes).toMatchObject({
    lineSizes: [{ rows: [{ label: "Kitchen" }] }],
    newGroups: [{ product: null, sizes: { rows: [{ label: "Hall" }] } }],
  });
});

test("a duplicated line, such as an option, follows the openings too", () => {
  const lines = quoteSurvey(createSurvey(kitchen));
  expect(listLabels([...lines, ...lines], createSurvey({ ...kitchen, label: "Pantry" }))).toEqual([
    ["Pantry"],
    ["Pantry"],
  ]);
});

test("a new opening joins a duplicated line too", () => {
  const lines = quoteSurvey(createSurvey(kitchen));
  expect(listLabels([...lines, ...lines], createSurvey(kitchen, hall))).toEqual([
    ["Kitchen", "Hall"],
    ["Kitchen", "Hall"],
  ]);
});

test("a line follows its survey to another measure", () => {
  const changes = planSurveyChanges(
    quoteSurvey(createSurvey(hall)),
    createSurvey({ ...hall, measure: "cm" }),
  );
  expect(changes).toMatchObject({ lineSizes: [{ measure: "cm" }], newGroups: [] });
});

test("a note on an opening does not outdate the quote", () => {
  expect(
    isQuoteOutdated(quoteSurvey(createSurvey(hall)), createSurvey({ ...hall, note: "Ladder" })),
  ).toBe(false);
});

test("a quote that was written without the openings is not out of date", () => {
  expect(isQuoteOutdated([{ sizes: null }], createSurvey(hall))).toBe(false);
});

test("a copy for another job is not out of date there", () => {
  expect(isQuoteOutdated(quoteSurvey(createSurvey(hall)).map(detachOpenings), createSurvey())).toBe(
    false,
  );
});
