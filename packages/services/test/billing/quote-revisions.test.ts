import { aLine } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import { saveQuote, setQuoteStatus } from "../../src/billing/quotes";
import { copyQuoteToNewJob } from "../../src/jobs/copy-quote";
import { deleteJob } from "../../src/jobs/delete-job";
import { openJobBilling } from "../lib/job-billing";

test.each([
  ["sent", {}, "sent", 1],
  ["sent", { note: "Frosted" }, "draft", 2],
  ["accepted", { note: "Frosted" }, "accepted", 2],
  ["accepted", { taxPercent: 8000 }, "draft", 2],
  ["declined", {}, "draft", 2],
] as const)(
  "a quote that is %s and saved with %j is %s, revision %i",
  async (initialStatus, changes, status, revision) => {
    const { run, writeQuote } = await openJobBilling();
    const quote = await writeQuote(100_00);
    await run(setQuoteStatus({ id: quote.id, status: initialStatus }));
    expect(await run(saveQuote({ ...quote, ...changes }))).toMatchObject({ status, revision });
  },
);

async function openRevisedQuote() {
  const billing = await openJobBilling();
  await billing.run(setQuoteStatus({ id: (await billing.writeQuote(100_00)).id, status: "sent" }));
  await billing.writeQuote(90_00);
  return billing;
}

test("the replaced revision is kept as it stood", async () => {
  const { list } = await openRevisedQuote();
  expect(await list("quoteRevision")).toMatchObject([
    { content: { revision: 1, status: "sent", lines: [{ unitPrice: 100_00 }] } },
  ]);
});

test("deleting a job deletes its quote's revisions", async () => {
  const { run, list, job } = await openRevisedQuote();
  await run(deleteJob({ id: job.id, returnMaterials: false }));
  expect(await list("quoteRevision")).toEqual([]);
});

async function openQuoteWithChosenOption() {
  const billing = await openJobBilling();
  const lines = [
    aLine(),
    aLine({ unitPrice: 20_00, option: "offered" }),
    aLine({ unitPrice: 5_00, option: "offered" }),
  ];
  const { id, lines: storedLines } = await billing.writeQuote(0, { lines, note: "PO 7731" });
  return {
    ...billing,
    quote: await billing.run(
      setQuoteStatus({ id, status: "accepted", chosenLineIds: [storedLines[1]!.id] }),
    ),
  };
}

test("choosing an option adds it to the total and makes no revision", async () => {
  const { readJob } = await openQuoteWithChosenOption();
  expect((await readJob()).quote).toMatchObject({ total: 120_00, revision: 1 });
});

test("the final invoice has only the chosen options", async () => {
  const { draftFinal } = await openQuoteWithChosenOption();
  expect((await draftFinal()).lines).toMatchObject([
    { unitPrice: 100_00 },
    { unitPrice: 20_00, option: null },
  ]);
});

test("a copy is a new draft of today, with its options offered again", async () => {
  const { run, list, setClock, job, quote } = await openQuoteWithChosenOption();
  setClock("2026-06-01T12:00");
  const { id: jobId } = await run(
    copyQuoteToNewJob({ sourceQuoteId: quote.id, job: { ...job, id: null } }),
  );
  expect(await list("quote", { jobId })).toMatchObject([
    {
      number: "QUO-0002",
      status: "draft",
      issueDate: "2026-06-01",
      note: "PO 7731",
      lines: [{ option: null }, { option: "offered" }, { option: "offered" }],
    },
  ]);
});
