import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from "@panetally/contracts/imports/errors";
import { expect, test, vi } from "vitest";

import { previewImport } from "../../src/imports/preview-import";
import { SMALL_BUSINESS } from "../lib/backups";
import { openImporter } from "../lib/importer";
import { createWorkbook, readImportCase, toCsv } from "../lib/imports";
import { createZip } from "../lib/zip";

const { readFailure, refusal, localizer } = await openImporter();

const createNameGrid = (rowCount: number) => [
  ["Name"],
  ...Array.from({ length: rowCount }, () => ["A"]),
];

test.each([
  ["an empty file", "empty", () => ""],
  ["headings alone", "empty", () => "Name,Phone\n"],
  ["UTF-16", "notUtf8", () => Buffer.from("\uFEFFName\nAna", "utf16le")],
  ["a backup", "notWorkbook", () => SMALL_BUSINESS],
  ["a truncated workbook", "notWorkbook", () => createWorkbook(createNameGrid(5)).subarray(0, 300)],
  ["50,001 CSV rows", "tooManyRows", () => toCsv(createNameGrid(MAX_IMPORT_ROWS + 1))],
  ["60,000 workbook rows", "tooManyRows", () => createWorkbook(createNameGrid(60_000))],
  ["50,001 vCards", "tooManyRows", () => "BEGIN:VCARD\n".repeat(MAX_IMPORT_ROWS + 1)],
  [
    "a value in the last cell of a sheet",
    "tooLarge",
    () => createWorkbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
  ],
  [
    "a workbook that inflates to 128 MB",
    "tooLarge",
    () => createZip([{ name: "xl/sheet.xml", content: Buffer.alloc(2 ** 27) }]),
  ],
])("%s is refused as %s", async (_name, reason, createContent) => {
  expect(await readFailure("client", createContent())).toMatchObject({ reason });
});

test("a stray quotation mark is refused with its row", async () => {
  expect(await readFailure("client", 'Name,Phone\nAna,1\n"Bo,2\nCy,3')).toMatchObject({
    reason: "unclosedQuote",
    rowNumber: 3,
  });
});

test("contacts are refused as materials", async () => {
  expect(await readFailure("material", readImportCase("contacts.vcf"))).toMatchObject({
    reason: "contactsOnly",
  });
});

test.each([MAX_IMPORT_BYTES + 1, 0])(
  "a file past 20 MB that reports size %i is refused unread",
  async (reportedSize) => {
    const read = vi.fn();
    const source = { reportedSize, open: async () => ({ size: MAX_IMPORT_BYTES + 1, read }) };
    expect(await refusal(previewImport("client", source, localizer))).toMatchObject({
      reason: "tooLarge",
    });
    expect(read).not.toHaveBeenCalled();
  },
);
