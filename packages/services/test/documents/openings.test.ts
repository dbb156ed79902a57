import { createSurveyLine, planSurveyChanges } from "@panetally/contracts/openings/quote-lines";
import type { Opening } from "@panetally/contracts/openings/records";
import { OPENING_STYLES } from "@panetally/contracts/openings/styles";
import { SIDE_SCALE } from "@panetally/contracts/stock/records";
import { expect, test } from "vitest";

import { aClient, aJob, aLine, anOpening, aQuote } from "../../../persistence/test/lib/builders";
import { saveQuote } from "../../src/billing/quotes";
import { loadQuotePage } from "../../src/documents/load-printable";
import { loadSurveySheet } from "../../src/documents/survey-sheet";
import { sqliteBooks } from "../lib/books";
import { getLocalizer } from "../lib/localizer";
import { createPrinter } from "../lib/pdf";
import { addProduct, toSides } from "../lib/surveys";

const printer = createPrinter();

/** The product costs 100.00 a square metre, in steps of 50 mm and at least 0.3 m². */
async function surveyJob(fields: ReadonlyArray<Partial<Opening>>) {
  const { run, put } = await sqliteBooks();
  const { id: jobId } = await put("job", aJob({ clientId: (await put("client", aClient())).id }));
  const product = await addProduct(run, { step: 50 * SIDE_SCALE, minimum: 300 });
  const openings = fields.map((own) => anOpening({ jobId, productId: product.id, ...own }));
  await put("opening", ...openings);

  async function loadQuote(lineFields = {}) {
    const document = aQuote({ jobId });
    const lines = planSurveyChanges([], { openings, products: [product] }).newGroups.map((group) =>
      aLine({ ...createSurveyLine(group, { settings: document, document }, ""), ...lineFields }),
    );
    return run(loadQuotePage((await run(saveQuote({ ...document, lines }))).id));
  }
  return { loadQuote, loadSheet: () => run(loadSurveySheet(jobId, getLocalizer())) };
}

const SEALED_UNITS = [
  { label: "Kitchen left", ...toSides(1142, 1036) },
  { label: "Fanlight", pieces: 2, ...toSides(412, 286) },
  { label: "Hall", ...toSides(1200, 900) },
];

test("a quote prints each opening with its measured size, and the charged one where that differs", async () => {
  const { loadQuote } = await surveyJob(SEALED_UNITS);
  const { pages } = await printer.print(await loadQuote(), "openings-quote");
  expect(
    pages[0]!.match(/(Kitchen left|Fanlight|Hall) \d+ × \d+ mm × \d( charged as .*?m[m²])?/g),
  ).toEqual([
    "Kitchen left 1142 × 1036 mm × 1 charged as 1150 × 1050 mm",
    "Fanlight 412 × 286 mm × 2 charged as 0.3 m²",
    "Hall 1200 × 900 mm × 1",
  ]);
});

test("after a typed quantity, no opening claims a charged size", async () => {
  const { loadQuote } = await surveyJob(SEALED_UNITS);
  expect((await loadQuote({ quantity: 5000 })).html).not.toContain("charged as");
});

test("every style is drawn, very wide and very tall, across the pages of a quote", async () => {
  const { loadQuote } = await surveyJob(
    OPENING_STYLES.flatMap((style) => [
      { style, label: style, ...toSides(6000, 450) },
      { style, label: style, ...toSides(400, 3000) },
      { style, label: style, ...toSides(1500, 1200) },
    ]),
  );
  const { pages } = await printer.print(await loadQuote(), "openings-styles");
  expect(await printer.page.locator(".drawings svg").count()).toBe(3 * OPENING_STYLES.length);
  expect(pages.at(-1)).toMatch(/run6 1500 × 1200 mm.*Total/);
});

test("the survey sheet has the sizes and the notes, and no price", async () => {
  const { loadSheet } = await surveyJob([{ ...SEALED_UNITS[0], note: "Needs a ladder" }]);
  const { pages } = await printer.print(await loadSheet(), "openings-sheet");
  expect(pages[0]).toContain("Kitchen left 1142 × 1036 mm × 1 Pane Needs a ladder");
  expect(pages.join()).not.toMatch(/\$|100\.00/);
});

test("a label stays text", async () => {
  const { loadSheet } = await surveyJob([{ label: "</svg><b>Hall</b> {{size}}" }]);
  const { pages } = await printer.print(await loadSheet());
  expect(pages[0]).toContain("</svg><b>Hall</b> {{size}}");
});
