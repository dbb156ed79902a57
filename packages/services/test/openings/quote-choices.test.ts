import type { LineInput } from "@panetally/contracts/billing/inputs";
import {
  createSurveyLine,
  isQuoteOutdated,
  planSurveyChanges,
} from "@panetally/contracts/openings/quote-lines";
import { isOrderOutdated } from "@panetally/contracts/orders/outdated";
import { SIDE_SCALE } from "@panetally/contracts/stock/records";
import { jobNeeds } from "@panetally/persistence/queries/needs";
import { jobSurvey } from "@panetally/persistence/queries/openings";
import { expect, test } from "vitest";

import { aClient, aJob, aLine, aQuote } from "../../../persistence/test/lib/builders";
import { deleteQuote, saveQuote, setQuoteStatus } from "../../src/billing/quotes";
import { saveOpening } from "../../src/openings/openings";
import { sqliteBooks } from "../lib/books";
import { draftGlassOrder } from "../lib/orders";
import { addOpening, addProduct } from "../lib/surveys";

/** Kitchen and Hall have a product each, so `lines` has one line for each. */
async function surveyJob() {
  const database = await sqliteBooks();
  const { run, put, read } = database;
  const { id: jobId } = await put("job", aJob({ clientId: (await put("client", aClient())).id }));
  const sealedUnit = await addProduct(run);
  const mirror = await addProduct(run, { name: "Mirror" });
  const kitchen = await addOpening(run, jobId, { label: "Kitchen", productId: sealedUnit.id });
  const hall = await addOpening(run, jobId, { label: "Hall", productId: mirror.id });
  const document = aQuote({ jobId });
  const readSurvey = () => read(jobSurvey, { jobId });
  const [kitchenLine, hallLine] = planSurveyChanges([], await readSurvey()).newGroups.map((group) =>
    aLine(createSurveyLine(group, { settings: document, document }, "")),
  );
  return {
    ...database,
    jobId,
    mirror,
    kitchen,
    hall,
    kitchenLine: kitchenLine!,
    hallLine: hallLine!,
    readSurvey,
    save: (lines: LineInput[], removedOpeningIds: string[] = []) =>
      run(saveQuote({ ...document, lines, removedOpeningIds })),
    listPiecesToOrder: async () =>
      (await read(jobNeeds, { jobId }))!.piecesToOrder.map(
        ({ opening, product, sides }) =>
          `${opening.label} ${product?.name} ${sides[0]! / SIDE_SCALE}`,
      ),
  };
}

const setWidth = (line: LineInput, width: number): LineInput => ({
  ...line,
  sizes: {
    ...line.sizes!,
    rows: line.sizes!.rows.map((row) => ({ ...row, sides: [width * SIDE_SCALE, row.sides[1]!] })),
  },
});

test("a product that is chosen on the quote is the one to order", async () => {
  const { save, mirror, kitchenLine, hallLine, listPiecesToOrder } = await surveyJob();
  await save([
    { ...kitchenLine, sizes: { ...kitchenLine.sizes!, productId: mirror.id } },
    hallLine,
  ]);
  expect(await listPiecesToOrder()).toEqual(["Kitchen Mirror 1200", "Hall Mirror 1200"]);
});

test("a size that is corrected on the quote is the one to order", async () => {
  const { save, kitchenLine, hallLine, listPiecesToOrder } = await surveyJob();
  await save([setWidth(kitchenLine, 820), hallLine]);
  expect(await listPiecesToOrder()).toContain("Kitchen Sealed unit 820");
});

test("a quote is not outdated by its own correction", async () => {
  const { save, kitchenLine, hallLine, readSurvey } = await surveyJob();
  const { lines } = await save([setWidth(kitchenLine, 820), hallLine]);
  expect(isQuoteOutdated(lines, await readSurvey())).toBe(false);
});

test("saving an outdated quote does not undo a later measurement", async () => {
  const { run, save, kitchen, kitchenLine, hallLine, listPiecesToOrder } = await surveyJob();
  await run(saveOpening({ ...kitchen, width: 1190 * SIDE_SCALE }));
  await save([kitchenLine, hallLine]);
  expect(await listPiecesToOrder()).toContain("Kitchen Sealed unit 1190");
});

test("an option that the client has not chosen is not ordered", async () => {
  const { save, kitchenLine, hallLine, listPiecesToOrder } = await surveyJob();
  await save([kitchenLine, { ...hallLine, option: "offered" }]);
  expect(await listPiecesToOrder()).toEqual(["Kitchen Sealed unit 1200"]);
});

test("an option is ordered once the client chooses it", async () => {
  const { run, save, kitchenLine, hallLine, listPiecesToOrder } = await surveyJob();
  const { id, lines } = await save([kitchenLine, { ...hallLine, option: "offered" }]);
  await run(setQuoteStatus({ id, status: "accepted", chosenLineIds: [lines[1]!.id] }));
  expect(await listPiecesToOrder()).toHaveLength(2);
});

test("an opening that is taken off the quote is not ordered", async () => {
  const { save, hall, kitchenLine, listPiecesToOrder } = await surveyJob();
  await save([kitchenLine], [hall.id]);
  expect(await listPiecesToOrder()).toEqual(["Kitchen Sealed unit 1200"]);
});

test("an opening that is taken off the quote does not outdate it", async () => {
  const { save, hall, kitchenLine, readSurvey } = await surveyJob();
  const { lines } = await save([kitchenLine], [hall.id]);
  expect(isQuoteOutdated(lines, await readSurvey())).toBe(false);
});

test("deleting the quote brings its left-out openings back", async () => {
  const { run, save, hall, kitchenLine, listPiecesToOrder } = await surveyJob();
  await run(deleteQuote(await save([kitchenLine], [hall.id])));
  expect(await listPiecesToOrder()).toHaveLength(2);
});

test.each([
  ["product", (productId: string) => ({ productId })],
  ["style", () => ({ style: "casementLeft" })],
])(
  "an ordered opening is to be ordered again after a change of its %s",
  async (_field, getChanges) => {
    const { run, jobId, kitchen, mirror, listPiecesToOrder } = await surveyJob();
    await run(draftGlassOrder(jobId));
    await run(saveOpening({ ...kitchen, ...getChanges(mirror.id) } as typeof kitchen));
    expect(await listPiecesToOrder()).toEqual([expect.stringMatching(/^Kitchen/)]);
  },
);

test("naming the product of an ordered opening does not outdate the order", async () => {
  const { run, jobId, kitchen, readSurvey } = await surveyJob();
  await run(saveOpening({ ...kitchen, productId: null }));
  const order = await run(draftGlassOrder(jobId));
  await run(saveOpening(kitchen));
  expect(isOrderOutdated(order, (await readSurvey()).openings)).toBe(false);
});
