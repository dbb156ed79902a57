import {
  createSurveyLine,
  isQuoteOutdated,
  planSurveyChanges,
} from "@panetally/contracts/openings/quote-lines";
import type { Opening } from "@panetally/contracts/openings/records";
import { isOrderOutdated } from "@panetally/contracts/orders/outdated";
import { listGlassSizes } from "@panetally/contracts/orders/progress";
import { SIDE_SCALE } from "@panetally/contracts/stock/records";
import { jobNeeds } from "@panetally/persistence/queries/needs";
import { jobSurvey } from "@panetally/persistence/queries/openings";
import { orderProposal } from "@panetally/persistence/queries/order-proposal";
import fc from "fast-check";
import { expect, test } from "vitest";

import { aClient, aJob, aLine, aQuote } from "../../../persistence/test/lib/builders";
import { saveQuote } from "../../src/billing/quotes";
import { logNeeds } from "../../src/openings/log-needs";
import { deleteOpening, saveOpening } from "../../src/openings/openings";
import { saveOrder } from "../../src/orders/orders";
import { setBoughtToOrder } from "../../src/stock/materials";
import { sqliteBooks } from "../lib/books";
import { addOpening, addSlidingWindow } from "../lib/surveys";

/** Sides are drawn and expected in cut steps: millimetres, or sixteenths of an inch. */
const SYSTEMS = {
  mm: { step: SIDE_SCALE, allowances: { rail: 40, stile: 35, paneWidth: 60, paneHeight: 110 } },
  in: { step: SIDE_SCALE / 16, allowances: { rail: 24, stile: 22, paneWidth: 38, paneHeight: 68 } },
} as const;

const SIDE = fc.integer({ min: 300, max: 1500 });
const SURVEY = fc.record({
  measure: fc.constantFrom("mm", "in"),
  rows: fc.array(fc.record({ width: SIDE, height: SIDE, pieces: fc.integer({ min: 1, max: 3 }) }), {
    minLength: 1,
    maxLength: 6,
  }),
});
type SurveyCase = typeof SURVEY extends fc.Arbitrary<infer Value> ? Value : never;

/** Sliding windows whose panes are ordered to size. They are quoted and ordered, and the rest is logged. */
async function runJob({ measure, rows }: SurveyCase) {
  const database = await sqliteBooks();
  const { run, read, put } = database;
  const { id: jobId } = await put("job", aJob({ clientId: (await put("client", aClient())).id }));
  const { product, glass } = await addSlidingWindow(run, measure);
  await run(setBoughtToOrder({ id: glass.id, isBoughtToOrder: true }));
  const { step } = SYSTEMS[measure];
  const openings: Opening[] = [];
  for (const { width, height, pieces } of rows) {
    const sides = { width: width * step, height: height * step };
    openings.push(
      await addOpening(run, jobId, { measure, ...sides, pieces, productId: product.id }),
    );
  }

  const document = aQuote({ jobId });
  const { newGroups } = planSurveyChanges([], await read(jobSurvey, { jobId }));
  const lines = newGroups.map((group) =>
    aLine(createSurveyLine(group, { settings: document, document }, "")),
  );
  const { id: quoteId } = await run(saveQuote({ ...document, lines }));
  const proposal = (await read(orderProposal, { jobId }))!;
  const { id: orderId } = await run(
    saveOrder({
      ...proposal,
      stock: [],
      id: null,
      jobId,
      supplierId: null,
      newSupplierName: null,
      note: null,
    }),
  );
  await run(logNeeds({ jobId }));

  const quote = (await database.get("quote", quoteId))!;
  const order = (await database.get("order", orderId))!;
  async function readOutdatedFlags() {
    const survey = await read(jobSurvey, { jobId });
    const needs = await read(jobNeeds, { jobId });
    return {
      quote: isQuoteOutdated(quote.lines, survey),
      order: isOrderOutdated(order, survey.openings, survey.products),
      needs: needs?.materials.some(({ isOutdated }) => isOutdated),
    };
  }
  return { ...database, jobId, openings, quote, order, readOutdatedFlags };
}

test("the sizes on the quote, the order and the list of needs follow from the openings", async () => {
  const property = fc.asyncProperty(SURVEY, async (survey) => {
    const { read, jobId, quote, order, readOutdatedFlags } = await runJob(survey);
    const { step, allowances } = SYSTEMS[survey.measure];
    const toSteps = ({ sides, pieces }: { sides: ReadonlyArray<number>; pieces: number }) => [
      ...sides.map((side) => side / step),
      pieces,
    ];
    const { materials } = (await read(jobNeeds, { jobId }))!;
    expect({
      quote: quote.lines.flatMap(({ sizes }) => sizes!.rows).map(toSteps),
      order: listGlassSizes(order).map(toSteps),
      needs: materials.flatMap(({ pieces }) => pieces).map(toSteps),
      outdated: await readOutdatedFlags(),
    }).toEqual({
      quote: survey.rows.map(({ width, height, pieces }) => [width, height, pieces]),
      order: survey.rows.map(({ width, height, pieces }) => [
        Math.floor(width / 2) - allowances.paneWidth,
        height - allowances.paneHeight,
        2 * pieces,
      ]),
      needs: survey.rows.flatMap(({ width, height, pieces }) => [
        [width - allowances.rail, 2 * pieces],
        [height - allowances.stile, 4 * pieces],
      ]),
      outdated: { quote: false, order: false, needs: false },
    });
  });
  await fc.assert(property, { seed: 17, numRuns: 20 });
});

test("changing or deleting one opening marks the quote, the order and the needs as out of date", async () => {
  const change = fc.constantFrom("width", "height", "pieces", "deletion");
  const property = fc.asyncProperty(SURVEY, fc.nat(), change, async (survey, index, field) => {
    const { run, openings, readOutdatedFlags } = await runJob(survey);
    const opening = openings[index % openings.length]!;
    const increment = field === "pieces" ? 1 : SYSTEMS[survey.measure].step;
    await run(
      field === "deletion"
        ? deleteOpening(opening)
        : saveOpening({ ...opening, [field]: opening[field] + increment }),
    );
    // A job without openings has no list of needs.
    const needs = field === "deletion" && openings.length === 1 ? undefined : true;
    expect(await readOutdatedFlags()).toEqual({ quote: true, order: true, needs });
  });
  await fc.assert(property, { seed: 17, numRuns: 25 });
});
