import { expect, test } from "vitest";

import { saveQuote } from "../../src/billing/quotes";
import { saveClient } from "../../src/clients/clients";
import { loadInvoicePage, loadQuotePage } from "../../src/documents/load-printable";
import { saveJob } from "../../src/jobs/save-job";
import { confirmCountry } from "../../src/settings/update-country";
import { updateCurrency, updatePreferences } from "../../src/settings/update-settings";
import { backUp, dataIn, restoreZips } from "../lib/backups";
import { startDevice } from "../lib/device";
import { changeBusiness, readSettings, startIssuing } from "../lib/issuing";
import { copyToVersion1Device } from "../lib/legacy";
import { createZip } from "../lib/zip";

/** A device in `region` that has just upgraded from version 1.0.0, with a sent quote, a sent deposit and a draft. */
async function upgradeIn(region: string, language = "en") {
  const issuing = await startIssuing();
  await issuing.device.run(updatePreferences({ language }));
  const quote = await issuing.sendQuote();
  const invoice = await issuing.sendDeposit(550_00);
  const draft = await issuing.writeInvoice();
  const device = copyToVersion1Device(issuing.device);
  device.region = region;
  await device.restart();
  const loadPages = () =>
    Promise.all([device.run(loadQuotePage(quote.id)), device.run(loadInvoicePage(invoice.id))]);
  return { ...issuing, device, draft, loadPages };
}

test("an upgraded business keeps its settings, and takes only the device's region and paper", async () => {
  const { device } = await upgradeIn("MX");
  expect(await readSettings(device)).toMatchObject({
    region: "MX",
    countryStatus: "kept",
    currencyCode: "MXN",
    invoicePrefix: "INV-",
    business: { taxName: null },
    pageOptions: { paper: "Letter", titles: [], isAmountInWordsShown: false },
  });
});

test("documents that version 1.0.0 issued stay as they printed at the upgrade", async () => {
  const { device, client, job, loadPages } = await upgradeIn("GB");
  const expected = await loadPages();
  device.region = "JP";
  await device.restart();
  await device.run(confirmCountry({ region: "FR", tax: null }));
  await device.run(updatePreferences({ language: "fr" }));
  await changeBusiness(device, { name: "New Name", taxName: "TVA" });
  await device.run(saveClient({ ...client, address: "9 New Road" }));
  await device.run(saveJob({ ...job, title: "Renamed" }));
  expect(await loadPages()).toEqual(expected);
});

test("a draft from version 1.0.0 follows the settings", async () => {
  const { device, draft } = await upgradeIn("GB");
  await device.run(
    updateCurrency({ currencySymbol: "€", currencyDecimals: 2, currencyCode: "EUR" }),
  );
  expect((await device.run(loadInvoicePage(draft.id))).html).toContain("€1,100.00");
});

test.each([
  ["TH", "en", /Mar 10, 2026/],
  ["CH", "fr", /100,00/],
  ["CA", "fr", /<h1>Devis.*Total TTC/s],
  ["CN", "zh", /定金账单/],
  ["IN", "hi", /बकाया रकम/],
])(
  "in %s and %s they keep the formats and the words that version 1.0.0 printed",
  async (region, language, expected) => {
    const { loadPages } = await upgradeIn(region, language);
    expect((await loadPages()).map(({ html }) => html).join()).toMatch(expected);
  },
);

test("a quote that version 1.0.0 sent gains no box to sign", async () => {
  const [quotePage] = await (await upgradeIn("GB")).loadPages();
  expect(quotePage.html).not.toContain("Name, date and signature");
});

test("a revision in a format 5 backup is frozen when it is restored", async () => {
  const { device: source, sendQuote } = await startIssuing();
  await source.run(saveQuote({ ...(await sendQuote()), note: "Revised" }));
  const data = { ...dataIn((await backUp(source)).zip), schemaVersion: 5, letterheads: undefined };
  const json = JSON.stringify(data, (key, value) =>
    /^(letterheadId|issued|photos|extraFields)/.test(key) ? undefined : value,
  );
  const device = await startDevice();
  await restoreZips(device, createZip([{ name: "data.json", content: json }]));
  await changeBusiness(device, { name: "New Name" });
  const [revision] = await device.records.list("quoteRevision");
  expect((await device.run(loadQuotePage(revision!.quoteId, revision!.id))).html).toContain(
    "Clear View",
  );
});
