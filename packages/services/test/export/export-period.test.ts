import { LANGUAGES } from "@panetally/contracts/languages";
import { aClient, anExpense } from "@panetally/persistence/test/builders";
import { describe, expect, test } from "vitest";

import { voidCreditNote } from "../../src/billing/credit-notes";
import { saveExpense } from "../../src/expenses/expenses";
import { getExportDirectory } from "../../src/export/export-files";
import { createXlsxEncoder } from "../../src/export/xlsx-encoder";
import { startDevice } from "../lib/device";
import { readCsvFiles, readSheets, runExport } from "../lib/exports";
import { openJobBilling } from "../lib/job-billing";
import { getLocalizer } from "../lib/localizer";
import { creditAmount, payBalance } from "../lib/payments";
import { unzip } from "../lib/zip";

const CLIENT_NOTES = ["=1+1", "@SUM(A1)\n=2", '<b>Đức</b> & "窓" 🪟', "a\tb"];

/** A deposit of 300.00, and a final invoice of 1,000.00 less 42.00, with 20% tax. */
async function openBusiness() {
  const billing = await openJobBilling();
  const { run, put, list, writeQuote, sendDeposit, sendFinal } = billing;
  await writeQuote(1000_00, { taxPercent: 20_000, discountType: "fixed", discountValue: 42_00 });
  await run(payBalance(await sendDeposit(300_00)));
  const finalInvoice = await sendFinal();
  await put(
    "client",
    ...CLIENT_NOTES.map((notes) => aClient({ name: "Sam Test", phone: "01170 000000", notes })),
  );
  const [category] = await list("expenseCategory");
  const expense = await run(
    saveExpense({
      ...anExpense({ categoryId: category!.id, note: "=1+1" }),
      id: null,
      receiptJpeg: Uint8Array.of(7),
    }),
  );
  return { ...billing, finalInvoice, expense };
}

const business = await openBusiness();

describe("the workbook", async () => {
  const { bytes, location } = await runExport(business);
  const sheets = await readSheets(bytes);

  test("is named after its period", () => {
    expect(location.name).toBe("export-2026-01-01-to-2026-12-31.xlsx");
  });

  test("has amounts as numbers and days as dates", () => {
    expect(sheets.Payments).toMatchObject([
      { Date: new Date("2026-03-10"), Net: 250, Tax: 50, Total: 300 },
    ]);
  });

  test("has the discount and the deducted deposit as negative lines", () => {
    expect(sheets["Invoice lines"]!.slice(1)).toMatchObject([
      { Description: "Tempered glass", Net: 1000, Tax: 200 },
      { Description: "Discount", Net: -42, Tax: -8.4 },
      { Description: "Less INV-0001 of Mar 10, 2026", Net: -250, Tax: -50 },
    ]);
  });

  test("keeps text as it was typed", () => {
    expect(sheets.Clients!.slice(1)).toMatchObject(
      CLIENT_NOTES.map((Notes) => ({ Phone: "01170 000000", Notes })),
    );
  });

  test.each(LANGUAGES)("has valid, distinct sheet names and headings in %s", async (language) => {
    const translated = await readSheets(
      (await runExport(business, { localizer: getLocalizer(language) })).bytes,
    );
    const countColumns = (workbook: typeof sheets) =>
      Object.values(workbook).map(([row = {}]) => Object.keys(row).length);
    expect(Object.keys(translated).filter((name) => !/^[^\\/?*[\]:']{1,31}$/.test(name))).toEqual(
      [],
    );
    expect(countColumns(translated)).toEqual(countColumns(sheets));
  });

  test("escapes the characters that XML cannot hold", () => {
    const encoder = createXlsxEncoder(2);
    encoder.addTable({
      fileName: "notes",
      title: "Notes",
      columns: [{ heading: "Note", kind: "text" }],
    })([["a\u000b_x0041_\uffff"]]);
    const { chunks } = encoder.listFiles().find(({ path }) => path === "xl/sharedStrings.xml")!;
    expect(String(Buffer.concat(chunks))).toContain(">a_x000B__x005F_x0041__xFFFF_<");
  });
});

describe("the CSV files", async () => {
  const { bytes } = await runExport(business, { format: "csv" });
  const files = readCsvFiles(bytes);

  test("keep a note from being a formula", () => {
    expect(files["clients.csv"]!.slice(1).map(({ Notes }) => Notes)).toEqual([
      "'=1+1",
      "'@SUM(A1)\n=2",
      ...CLIENT_NOTES.slice(2),
    ]);
  });

  test("keep a negative amount a number", () => {
    expect(files["invoice-lines.csv"]![2]).toMatchObject({
      "Issue date": "2026-03-10",
      Net: "-42",
    });
  });

  test("have semicolons and decimal commas where the locale writes them", async () => {
    const french = await runExport(business, { format: "csv", localizer: getLocalizer("fr") });
    expect(String(unzip(french.bytes)[1]!.content)).toContain(";20;-42;-8,4;-50,4\r\n");
  });

  test("start with a byte-order mark", () => {
    expect(new Set(unzip(bytes).map(({ content }) => String(content)[0]))).toEqual(
      new Set(["\uFEFF"]),
    );
  });
});

test("receipts go beside the workbook, under the path that their expense gives", async () => {
  const [workbook, receipt] = unzip((await runExport(business, { includesReceipts: true })).bytes);
  expect(receipt).toEqual({ name: "receipts/2026-03-10-0001.jpg", content: Buffer.of(7) });
  expect((await readSheets(workbook!.content)).Expenses).toMatchObject([
    { Receipt: receipt!.name },
  ]);
});

test("a receipt whose file is gone is counted, and the rest is exported", async () => {
  const database = await openBusiness();
  database.files.contents.clear();
  expect(await runExport(database, { includesReceipts: true })).toMatchObject({
    missingReceiptCount: 1,
    fileType: "xlsx",
  });
});

test("a void credit note keeps its row, with no amount", async () => {
  const database = await openBusiness();
  await database.run(
    voidCreditNote(await database.run(creditAmount(database.finalInvoice, 12_00))),
  );
  expect((await readSheets((await runExport(database)).bytes))["Credit notes"]).toMatchObject([
    { Number: "CN-0001", Reason: "Void", Total: 0 },
  ]);
});

test("progress rises to 100", async () => {
  const percents: number[] = [];
  await runExport(business, { onProgress: (percent) => percents.push(percent) });
  expect(percents.length).toBeGreaterThan(10);
  expect(percents.at(-1)).toBe(100);
});

test.each([10, 80])("an export that is cancelled at %i%% leaves no file", async (cancelPercent) => {
  const database = await openBusiness();
  const controller = new AbortController();
  const onProgress = (percent: number) => percent >= cancelPercent && controller.abort();
  await expect(
    runExport(database, { onProgress, signal: controller.signal }),
  ).rejects.toMatchObject({ _tag: "BackupCancelled" });
  expect([...database.files.contents.keys()]).toEqual([
    `photos/${database.expense.receiptFileName}`,
  ]);
});

test("an export is deleted on the second day after it was made", async () => {
  const device = await startDevice();
  for (const day of ["2026-03-08", "2026-03-09"])
    device.files.contents.set(`${getExportDirectory(day)}/export.xlsx`, Uint8Array.of(1));
  await device.launchAt("2026-03-10T12:00");
  expect(device.listPaths("exports")).toEqual(["exports-2026-03-09/export.xlsx"]);
});
