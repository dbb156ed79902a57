import { TITLE_KINDS } from "@panetally/contracts/documents/constants";
import { LANGUAGES } from "@panetally/contracts/languages";
import { COUNTRIES } from "@panetally/i18n/countries";
import { invoiceDetail } from "@panetally/persistence/queries/documents";
import { frozenDocumentCount } from "@panetally/persistence/queries/letterheads";
import fc from "fast-check";
import { expect, test } from "vitest";

import { aClient, aLine } from "../../../persistence/test/lib/builders";
import { saveInvoice } from "../../src/billing/invoices";
import { saveQuote, setQuoteStatus, signQuote } from "../../src/billing/quotes";
import { saveClient } from "../../src/clients/clients";
import { createInvoiceReminder } from "../../src/documents/client-messages";
import { hasOutdatedDetails } from "../../src/documents/current-details";
import { composeDeposit } from "../../src/documents/deposit-lines";
import {
  loadCreditNotePage,
  loadInvoicePage,
  loadQuotePage,
  loadReceiptPage,
} from "../../src/documents/load-printable";
import { deleteJob } from "../../src/jobs/delete-job";
import { saveJob } from "../../src/jobs/save-job";
import { setJobSignature } from "../../src/jobs/set-job-status";
import { addPhoto, captionPhoto, deletePhoto } from "../../src/photos/photos";
import { confirmCountry } from "../../src/settings/update-country";
import {
  updateCurrency,
  updateNumbering,
  updatePageOptions,
  updatePreferences,
  updateTerms,
} from "../../src/settings/update-settings";
import { backUp, restoreOnNewDevice } from "../lib/backups";
import type { TestDevice } from "../lib/device";
import { changeBusiness, NO_IMAGES, readSettings, SIGNATURE, startIssuing } from "../lib/issuing";
import { creditAmount, payAmount, payBalance } from "../lib/payments";

const EUROS = { currencySymbol: "€", currencyDecimals: 2, currencyCode: "EUR" } as const;

const text = fc
  .string({ unit: "grapheme", minLength: 1, maxLength: 6 })
  .map((middle) => `x${middle}y`);
const optionalText = fc.option(text);
const language = fc.constantFrom(...LANGUAGES);
const image = fc.option(fc.base64String({ minLength: 8, maxLength: 16 }));
const party = { name: text, address: optionalText, phone: optionalText, taxNumber: optionalText };

/** A value for every setting that a page can print, and for the client and the job. */
const anyDetails = fc.record({
  region: fc.constantFrom(...Object.keys(COUNTRIES), "CH", "TH"),
  language,
  currency: fc.record({
    currencySymbol: fc.constantFrom("$", "€", "Rp", "円"),
    currencyDecimals: fc.constantFrom(0, 2, 3),
    currencyCode: fc.constantFrom("EUR", "INR", null),
  }),
  business: fc.record({
    ...party,
    taxName: optionalText,
    paymentInstructions: optionalText,
    images: fc.record({ logo: image, seal: image, paymentPicture: image }),
    branding: fc.record({
      accentColor: fc.constantFrom(null, "#1d4ed8", "#ffee00"),
      taxNumberLabel: optionalText,
      registrations: fc.array(fc.record({ label: text, value: optionalText }), { maxLength: 2 }),
      paymentCode: fc.constantFrom(
        { scheme: "upi", account: "shop@bank", bank: null, holder: null },
        { scheme: "epc", account: "DE89370400440532013000", bank: null, holder: null },
        { scheme: "picture", account: null, bank: null, holder: null },
      ),
    }),
  }),
  pageOptions: fc.record({
    paper: fc.constantFrom("A4", "Letter"),
    titles: text.map((title) =>
      LANGUAGES.flatMap((titleLanguage) =>
        TITLE_KINDS.map((kind) => ({ language: titleLanguage, kind, text: title })),
      ),
    ),
    terms: fc.record({
      quote: optionalText,
      invoice: optionalText,
      receipt: optionalText,
      creditNote: optionalText,
    }),
    fieldLabels: fc.array(text, { maxLength: 2 }),
    lineCodeLabel: optionalText,
    isWorkDateShown: fc.boolean(),
    isAmountInWordsShown: fc.boolean(),
    isTaxBaseShown: fc.boolean(),
    isSignatureBoxShown: fc.boolean(),
    isSealBesideName: fc.boolean(),
  }),
  client: fc.record({ ...party, documentLanguage: fc.option(language), isCompany: fc.boolean() }),
  job: fc.record({ title: text, siteAddress: optionalText }),
  prefix: text,
});

async function applyDetails({ device, client, job }, details) {
  await device.run(
    confirmCountry({ region: details.region, tax: [{ name: "Tax", percent: 5000 }] }),
  );
  await device.run(updatePreferences({ language: details.language }));
  await device.run(updateCurrency(details.currency));
  await changeBusiness(device, details.business);
  await device.run(updatePageOptions(details.pageOptions));
  const settings = await readSettings(device);
  await device.run(
    updateTerms({
      ...settings,
      paymentTermsDays: settings.paymentTermsDays + 1,
      pricesIncludeTax: true,
    }),
  );
  await device.run(
    updateNumbering({ ...settings, invoicePrefix: details.prefix, maxNumberLength: null }),
  );
  await device.run(saveClient({ ...client, ...details.client }));
  await device.run(saveJob({ ...job, ...details.job }));
  await device.run(
    setJobSignature({ id: job.id, signature: { ...SIGNATURE, name: details.client.name } }),
  );
}

async function loadEveryPage(device: TestDevice) {
  const { quote, quoteRevision, invoice, payment, creditNote } = await device.records.snapshot();
  const actions = [
    ...quote.map(({ id }) => loadQuotePage(id)),
    ...quoteRevision.map(({ id, quoteId }) => loadQuotePage(quoteId, id)),
    ...invoice.map(({ id }) => loadInvoicePage(id)),
    ...payment.map(({ id }) => loadReceiptPage(id)),
    ...creditNote.map(({ id }) => loadCreditNotePage(id)),
  ];
  return Promise.all(actions.map((action) => device.run(action)));
}

test("issued documents print the same after every detail has changed, and after a restore", async () => {
  const property = fc.asyncProperty(anyDetails, anyDetails, async (before, after) => {
    const issuing = await startIssuing();
    const { device, job } = issuing;
    await applyDetails(issuing, before);
    const unit = 10 ** before.currency.currencyDecimals;
    const photo = await device.run(addPhoto({ jobId: job.id, jpeg: Uint8Array.of(1, 2, 3) }));
    const content = {
      lines: [aLine({ code: "7007", quantity: 2000, unit: "m2", unitPrice: 500 * unit })],
      photos: [photo],
    };
    const quote = await issuing.sendQuote(content);
    await device.run(saveQuote({ ...quote, note: "Revised" }));
    await device.run(signQuote({ id: quote.id, chosenLineIds: [], signature: SIGNATURE }));
    await device.run(payBalance(await issuing.sendDeposit(550 * unit)));
    const final = await issuing.sendFinal({ photos: [photo] });
    await device.run(payAmount(final, 110 * unit));
    await device.run(creditAmount(final, 55 * unit));
    const expected = await loadEveryPage(device);
    expect(expected).toHaveLength(7);

    await applyDetails(issuing, after);
    await device.run(captionPhoto({ id: photo.id, caption: "Changed" }));
    await device.run(deletePhoto(photo));
    expect(await loadEveryPage(device)).toEqual(expected);
    expect(await loadEveryPage(await restoreOnNewDevice((await backUp(device)).zip))).toEqual(
      expected,
    );
  });
  await fc.assert(property, { seed: 16, numRuns: 12, endOnFailure: true });
}, 120_000);

test("a reminder asks for the currency that the invoice was issued in", async () => {
  const { device, sendInvoice } = await startIssuing();
  const invoice = await sendInvoice();
  const settings = await device.run(updateCurrency({ ...EUROS, currencyDecimals: 0 }));
  const detail = (await device.database.read(invoiceDetail, invoice))!;
  expect(createInvoiceReminder({ ...detail, settings }).text).toContain("$1,100.00");
});

test("a credit note made after a change of currency is in its invoice's", async () => {
  const { device, sendInvoice } = await startIssuing();
  const invoice = await sendInvoice();
  await device.run(updateCurrency(EUROS));
  const { id } = await device.run(creditAmount(invoice, 110_00));
  expect((await device.run(loadCreditNotePage(id))).html).toContain("$110.00");
});

test("a payment in finer decimals than the invoice had is printed whole", async () => {
  const { device, sendInvoice } = await startIssuing();
  const invoice = await sendInvoice();
  await device.run(updateCurrency({ ...EUROS, currencyDecimals: 3 }));
  await device.run(payAmount(invoice, 5));
  expect((await device.run(loadInvoicePage(invoice.id))).html).toContain("$1,099.995");
});

test("documents issued before the business had a name take its first details and no later ones", async () => {
  const { device, sendQuote, sendInvoice } = await startIssuing(null);
  await device.run(saveQuote({ ...(await sendQuote()), note: "Revised" }));
  await device.run(creditAmount(await sendInvoice(), 1_00));
  await changeBusiness(device, { name: "First Name", images: { ...NO_IMAGES, logo: "Zmlyc3Q=" } });
  await changeBusiness(device, { name: "Second Name", images: NO_IMAGES });
  const pages = await loadEveryPage(device);
  expect(pages).toHaveLength(4);
  for (const { html } of pages) expect(html).toMatch(/Zmlyc3Q=.*First Name/);
});

test("editing an issued invoice keeps its client's address and its job's title", async () => {
  const { device, client, job, sendInvoice } = await startIssuing();
  const invoice = await sendInvoice();
  await device.run(saveClient({ ...client, address: "9 New Road" }));
  await device.run(saveJob({ ...job, title: "Renamed" }));
  await device.run(saveInvoice({ ...invoice, dueDate: "2026-05-01" }));
  expect((await device.run(loadInvoicePage(invoice.id))).html).toMatch(
    /1 Old Road.*Kitchen window/s,
  );
});

test("an edit takes today's details when it is asked to", async () => {
  const { device, client, sendInvoice } = await startIssuing();
  const invoice = await sendInvoice();
  await device.run(saveClient({ ...client, address: "9 New Road" }));
  await device.run(saveInvoice({ ...invoice, takesCurrentDetails: true }));
  expect((await device.run(loadInvoicePage(invoice.id))).html).toContain("9 New Road");
});

test("an invoice that moves to another client is addressed to them", async () => {
  const { device, sendInvoice } = await startIssuing();
  const invoice = await sendInvoice();
  const other = await device.run(saveClient({ ...aClient({ name: "Bo Other" }), id: null }));
  await device.run(saveInvoice({ ...invoice, clientId: other.id, jobId: null }));
  const { html } = await device.run(loadInvoicePage(invoice.id));
  expect(html).toContain("Bo Other");
  expect(html).not.toContain("Kitchen window");
});

test("taking today's details on an accepted quote makes a revision that is still accepted", async () => {
  const { device, writeQuote } = await startIssuing();
  const quote = await device.run(
    setQuoteStatus({ id: (await writeQuote()).id, status: "accepted" }),
  );
  await changeBusiness(device, { name: "New Name" });
  expect(await device.run(saveQuote({ ...quote, takesCurrentDetails: true }))).toMatchObject({
    revision: 2,
    status: "accepted",
    issuedBy: { name: "New Name" },
  });
});

test.each([
  ["the quotes' terms", false, "quote"],
  ["the invoices' terms", true, "invoice"],
])(
  "after a change of %s, hasOutdatedDetails is %s for an invoice",
  async (_change, expected, kind) => {
    const { device, sendInvoice } = await startIssuing();
    const invoice = await sendInvoice();
    const { pageOptions } = await readSettings(device);
    const settings = await device.run(
      updatePageOptions({ ...pageOptions, terms: { ...pageOptions.terms, [kind]: "New" } }),
    );
    expect(
      hasOutdatedDetails({ ...(await device.database.read(invoiceDetail, invoice))!, settings }),
    ).toBe(expected);
  },
);

test.each([
  ["the client's language", ({ client }) => saveClient({ ...client, documentLanguage: "ja" })],
  ["the app's language", () => updatePreferences({ language: "ja" })],
])("a draft deposit's line follows %s", async (_change, createChange) => {
  const issuing = await startIssuing();
  const { device, client } = issuing;
  const settings = await device.run(updatePreferences({ language: "fr" }));
  const quote = await issuing.sendQuote();
  const draft = await issuing.writeInvoice({
    ...composeDeposit({ quote, client, settings }, { amount: 330_00, percent: 30_000 }),
    isDeposit: true,
  });
  await device.run(saveQuote({ ...quote, lines: [aLine({ unitPrice: 2000_00 })] }));
  await device.run(createChange(issuing));
  const { html } = await device.run(loadInvoicePage(draft.id));
  expect(html).toMatch(/前金.*QUO-0001.*30%/);
  expect(html).not.toContain("Acompte");
});

test("an issued invoice keeps its job's title and photos when the job is deleted", async () => {
  const { device, job, sendInvoice } = await startIssuing();
  const photo = await device.run(addPhoto({ jobId: job.id, jpeg: Uint8Array.of(1, 2, 3) }));
  const { id } = await sendInvoice({ photos: [photo] });
  const expected = await device.run(loadInvoicePage(id));
  await device.run(deleteJob({ id: job.id, returnMaterials: false }));
  expect(await device.run(loadInvoicePage(id))).toEqual(expected);
});

test("an image and a letterhead are stored once, however many documents use them", async () => {
  const { device, sendInvoice } = await startIssuing();
  const images = { ...NO_IMAGES, logo: "bG9nbw==", seal: "bG9nbw==" };
  for (const phone of ["1", "2", "3"]) {
    await changeBusiness(device, { phone, images });
    await sendInvoice();
  }
  expect(await device.records.snapshot()).toMatchObject({
    image: { length: 1 },
    letterhead: { length: 1 },
  });
});

test("a replaced logo is deleted unless an issued document shows it", async () => {
  const { device, sendInvoice } = await startIssuing();
  await changeBusiness(device, { images: { ...NO_IMAGES, logo: "issued00" } });
  await sendInvoice();
  for (const logo of ["unused00", "current0"])
    await changeBusiness(device, { images: { ...NO_IMAGES, logo } });
  expect(await device.records.list("image")).toMatchObject([
    { base64: "issued00" },
    { base64: "current0" },
  ]);
});

test("frozenDocumentCount leaves out drafts", async () => {
  const { device, sendQuote, sendInvoice, writeInvoice } = await startIssuing();
  await sendQuote();
  await writeInvoice();
  await device.run(creditAmount(await sendInvoice(), 1_00));
  expect(await device.database.read(frozenDocumentCount, null)).toBe(3);
});

test("a backup can still be made after the letterheads are lost", async () => {
  const { device, sendQuote } = await startIssuing();
  await device.run(saveQuote({ ...(await sendQuote()), note: "Revised" }));
  device.sqlite.exec("PRAGMA foreign_keys = OFF; DELETE FROM letterheads");
  const restored = await restoreOnNewDevice(
    (await backUp(device, { confirmSalvage: async () => true })).zip,
  );
  expect(await loadEveryPage(restored)).toHaveLength(2);
});

test("a receipt keeps its tax after a change of decimals", async () => {
  const { device, sendInvoice } = await startIssuing();
  await device.run(payAmount(await sendInvoice(), 500_00));
  const expected = await loadEveryPage(device);
  await device.run(updateCurrency({ ...EUROS, currencyDecimals: 0 }));
  expect(await loadEveryPage(device)).toEqual(expected);
});

test("a change of decimals that would alter an earlier revision's total is refused", async () => {
  const { device, sendQuote } = await startIssuing();
  const quote = await sendQuote({ lines: [aLine({ unitPrice: 1005_00 })] });
  await device.run(saveQuote({ ...quote, lines: [aLine()] }));
  await expect(device.run(updateCurrency({ ...EUROS, currencyDecimals: 0 }))).rejects.toMatchObject(
    { reason: "totalChanges", entity: "quoteRevision" },
  );
});

test("a part-paid invoice keeps its currency when it takes today's details", async () => {
  const { device, sendInvoice } = await startIssuing();
  const invoice = await device.run(payAmount(await sendInvoice(), 500_00));
  await device.run(updateCurrency(EUROS));
  await device.run(saveInvoice({ ...invoice, takesCurrentDetails: true }));
  expect((await device.run(loadInvoicePage(invoice.id))).html).toContain("$600.00");
});

test("after a job has moved to another client, its quote's next revision is theirs", async () => {
  const { device, job, sendQuote } = await startIssuing();
  const quote = await sendQuote();
  const other = await device.run(saveClient({ ...aClient({ name: "Bo Other" }), id: null }));
  await device.run(saveJob({ ...job, clientId: other.id }));
  await device.run(saveQuote({ ...quote, note: "Revised" }));
  expect((await device.run(loadQuotePage(quote.id))).html).toContain("Bo Other");
});
