import { isFinalInvoiceDue } from "@panetally/contracts/jobs/billing-state";
import { jobDetail } from "@panetally/persistence/queries/job-detail";
import { expect, test } from "vitest";

import { aLine } from "../../../persistence/test/lib/builders";
import { saveQuote, setQuoteStatus, signQuote } from "../../src/billing/quotes";
import { loadInvoicePage, loadQuotePage } from "../../src/documents/load-printable";
import { saveJob } from "../../src/jobs/save-job";
import { setJobSignature } from "../../src/jobs/set-job-status";
import { addClient } from "../lib/backups";
import { SIGNATURE, startIssuing } from "../lib/issuing";

const SIGNED_BY = "Signed by Ana Test on Mar 10, 2026";

async function startWithSignedQuote() {
  const issuing = await startIssuing();
  const { id, lines } = await issuing.sendQuote({ lines: [aLine(), aLine({ option: "offered" })] });
  const quote = await issuing.device.run(
    signQuote({ id, chosenLineIds: [lines[1]!.id], signature: SIGNATURE }),
  );
  const loadRevisionPages = async () =>
    Promise.all(
      (await issuing.device.records.list("quoteRevision")).map((revision) =>
        issuing.device.run(loadQuotePage(id, revision.id)),
      ),
    );
  return { ...issuing, quote, loadRevisionPages };
}

test("signing accepts the quote with the ticked options, and makes no revision", async () => {
  const { quote } = await startWithSignedQuote();
  expect(quote).toMatchObject({
    status: "accepted",
    revision: 1,
    lines: [{}, { option: "chosen" }],
  });
});

test("a signed quote prints the name, the day and the strokes", async () => {
  const { device, quote } = await startWithSignedQuote();
  expect((await device.run(loadQuotePage(quote.id))).html).toMatch(
    new RegExp(`${SIGNATURE.path}.*${SIGNED_BY}`),
  );
});

test("an unsigned quote prints a box to sign", async () => {
  const { device, sendQuote } = await startIssuing();
  expect((await device.run(loadQuotePage((await sendQuote()).id))).html).toContain(
    "Name, date and signature",
  );
});

test.each([
  ["an edit", (quote) => saveQuote({ ...quote, note: "Changed" })],
  [
    "another choice of options",
    ({ id }) => setQuoteStatus({ id, status: "accepted", chosenLineIds: [] }),
  ],
])(
  "after %s, the signature stays with the revision that was signed",
  async (_change, createChange) => {
    const { device, quote, loadRevisionPages } = await startWithSignedQuote();
    const signedPage = await device.run(loadQuotePage(quote.id));
    expect(await device.run(createChange(quote))).toMatchObject({ revision: 2, signature: null });
    expect(await loadRevisionPages()).toEqual([signedPage]);
  },
);

test("saving a signed quote unchanged keeps its signature", async () => {
  const { device, quote } = await startWithSignedQuote();
  expect(await device.run(saveQuote(quote))).toMatchObject({ revision: 1, signature: SIGNATURE });
});

test.each([
  ["", "notSigned"],
  ["M100 100L100 100L104 103", "notSigned"],
  ['M0 0L99 99"/><script>', "invalid"],
])("the path %j is refused as %s", async (path, code) => {
  const { device, sendQuote } = await startIssuing();
  const signing = signQuote({
    id: (await sendQuote()).id,
    chosenLineIds: [],
    signature: { ...SIGNATURE, path },
  });
  await expect(device.run(signing)).rejects.toMatchObject({
    validationIssues: [{ path: "signature.path", code }],
  });
});

test("a signature for the work completes the job", async () => {
  const { device, job } = await startIssuing();
  await device.run(setJobSignature({ id: job.id, signature: SIGNATURE }));
  expect(await device.records.get("job", job.id)).toMatchObject({
    status: "completed",
    needsInvoice: true,
  });
});

test("a signature for the work prints on the final invoice and on no other", async () => {
  const { device, job, sendQuote, sendInvoice, sendFinal } = await startIssuing();
  await sendQuote();
  await device.run(setJobSignature({ id: job.id, signature: SIGNATURE }));
  expect((await device.run(loadInvoicePage((await sendInvoice()).id))).html).not.toContain(
    SIGNED_BY,
  );
  expect((await device.run(loadInvoicePage((await sendFinal()).id))).html).toContain(SIGNED_BY);
});

test("the first invoice of a signed job without a quote starts as its final one", async () => {
  const { device, job } = await startIssuing();
  await device.run(setJobSignature({ id: job.id, signature: SIGNATURE }));
  expect(isFinalInvoiceDue((await device.database.read(jobDetail, job))!)).toBe(true);
});

test("a signature prints on the draft that a job without a quote already has", async () => {
  const { device, job, writeInvoice } = await startIssuing();
  const { id } = await writeInvoice();
  await device.run(setJobSignature({ id: job.id, signature: SIGNATURE }));
  expect((await device.run(loadInvoicePage(id))).html).toContain(SIGNED_BY);
});

test("a job that moves to another client loses the first one's signature", async () => {
  const { device, job } = await startIssuing();
  await device.run(setJobSignature({ id: job.id, signature: SIGNATURE }));
  const { id: clientId } = await addClient(device, "Bo Other");
  expect((await device.run(saveJob({ ...job, clientId }))).signature).toBeNull();
});
