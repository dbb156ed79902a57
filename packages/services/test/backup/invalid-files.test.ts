import {
  MAX_DATA_BYTES,
  MAX_ENTRIES,
  MAX_PHOTO_BYTES,
  MAX_ZIP_BYTES,
} from "@panetally/contracts/backup/format";
import { describeFailureDetail } from "@panetally/i18n/backup-failure-text";
import { describeFailure } from "@panetally/i18n/failure-text";
import { createLocalizer } from "@panetally/i18n/localizer";
import { anId } from "@panetally/persistence/test/builders";
import { afterEach, expect, test } from "vitest";

import {
  readUserData,
  dataIn,
  edited,
  ENTRIES,
  PHOTO_ENTRIES,
  restoreOnNewDevice,
  restoreZips,
  SMALL_BUSINESS,
  createFileReader,
  withData,
  type Edit,
} from "../lib/backups";
import { createZip } from "../lib/zip";

const english = createLocalizer({
  language: "en",
  region: "US",
  currency: { symbol: "$", decimals: 2 },
});

const device = await restoreOnNewDevice(edited((data) => (data.clients[0].name = "Already here")));
const before = await readUserData(device);
const listFiles = () => [...device.listPaths("photos"), ...device.listDatabaseFiles()];
const filesBefore = listFiles();

afterEach(async () => {
  expect(await readUserData(await device.restart())).toEqual(before);
  expect(listFiles()).toEqual(filesBefore);
});

/** The message and, on a second line, its detail. */
const messageFor = (zip: Uint8Array) =>
  restoreZips(device, zip).catch((failure) =>
    [describeFailure(failure, english), describeFailureDetail(failure, english)].join("\n").trim(),
  );

const flipped = (zip: Buffer, at: number) =>
  zip.map((byte, index) => (index === at ? byte ^ 1 : byte));
const flippedAfter = (zip: Buffer, name: string) => flipped(zip, zip.indexOf(name) + 900);
const stored = createZip(ENTRIES, { stored: true });
const within = (folder: string) =>
  ENTRIES.map((entry) => ({ ...entry, name: folder + entry.name }));

test.each<[string, () => Uint8Array, string]>([
  ["an empty file", () => new Uint8Array(), "file is empty"],
  ["a photo", () => Buffer.from(PHOTO_ENTRIES[0]!.content), "not a ZIP"],
  ["half a file", () => SMALL_BUSINESS.subarray(0, 19_000), "its end is missing"],
  ["a file without its last byte", () => SMALL_BUSINESS.subarray(0, -1), "its end is missing"],
  [
    "a flipped bit in deflated data",
    () => flippedAfter(SMALL_BUSINESS, "data.json"),
    "records in this backup are damaged",
  ],
  [
    "a flipped bit in stored data",
    () => flippedAfter(stored, "data.json"),
    "records in this backup are damaged",
  ],
  [
    "a flipped bit in a photo",
    () => flippedAfter(stored, "photos/"),
    "photo in this backup is damaged",
  ],
  [
    "a flipped bit in a header",
    () => flipped(stored, stored.indexOf("data.json") - 30),
    "This backup is damaged.",
  ],
  ["a password", () => createZip(ENTRIES, { flags: 1 }), "has a password"],
  ["an empty ZIP", () => createZip([]), "no data.json"],
  ["only photos", () => createZip(PHOTO_ENTRIES), "no data.json"],
  ["two backups", () => createZip([...within("may/"), ...within("june/")]), "more than one backup"],
  ["broken JSON", () => withData('{"schemaVersion": 1,'), "cannot be read as records"],
  ["JSON that is no object", () => withData("[]"), "not a Panetally backup"],
  ["Latin-1 text", () => withData(Buffer.from('{"a":"Élodie"}', "latin1")), "not UTF-8"],
  ["a newer version", () => withData('{"schemaVersion": 99}'), "A newer version"],
  [
    "records declared over the limit",
    () => createZip([{ name: "data.json", content: "{}", declaredSize: MAX_DATA_BYTES + 1 }]),
    "at most 512 MB",
  ],
  [
    "records that outgrow their declared size",
    () => createZip([{ name: "data.json", content: " ".repeat(1e6), declaredSize: 9 }]),
    "records in this backup are damaged",
  ],
  [
    "a photo that inflates past the limit",
    () =>
      createZip(
        [...ENTRIES, { name: "photos/big.jpg", content: new Uint8Array(MAX_PHOTO_BYTES + 1) }],
        { descriptors: true },
      ),
    "at most 50 MB",
  ],
  [
    "too many entries",
    () => createZip(Array(MAX_ENTRIES + 1).fill({ name: "a/", content: "" }), { stored: true }),
    "65,000 files",
  ],
])("%s is refused", async (_name, file, cause) => {
  expect(await messageFor(file())).toContain(cause);
});

/** Sets the value at a path such as `invoices[3].dueDate`. */
const setting =
  (place: string, value: unknown): Edit =>
  (data) => {
    const keys = place.match(/\w+/g)!;
    keys.slice(0, -1).reduce((held, key) => held[key], data)[keys.at(-1)!] = value;
  };

test.each<[string, unknown, string]>([
  ["settings", undefined, "is missing"],
  ["settings.currencySymbol", undefined, "is missing"],
  ["clients[2].name", "  ", "is missing"],
  ["invoices[0].paidAt", null, "is missing"],
  ["schemaVersion", "1", "has the wrong kind"],
  ["jobs[4]", "job", "has the wrong kind"],
  ["jobs[1].status", "done", "has the wrong kind"],
  ["expenses[7].amount", "12.00", "has the wrong kind"],
  ["settings.business.name", 5, "has the wrong kind"],
  ["expenses[7].amount", 12.5, "is not valid"],
  ["clients[0].id", "7", "is not valid"],
  ["expenses[1].date", "2026-02-30", "is not a real date"],
  ["expenses[1].date", "01/02/2026", "is not a real date"],
  ["invoices[0].paidAt", "2025-12-31T23:30:00Z", "is not a real date"],
  ["jobs[0].createdAt", "2026-02-30T12:00:00Z", "is not a real date"],
  ["invoices[3].dueDate", "2020-01-01", "is before the issue date"],
  ["materials[0].quantity", 1.0005, "has too many decimal places"],
  ["materials[0].quantity", -1, "is outside"],
  ["invoices[0].taxPercent", 100.001, "is outside"],
  ["jobs[0].estimatedCost", 1e15, "is outside"],
  ["clients[0].name", "n".repeat(101), "is outside"],
  ["jobPhotos[1].fileName", "../panetally.db", "is not a plain file name"],
  ["jobPhotos[1].fileName", "C:\\a.jpg", "is not a plain file name"],
  ["invoices[5].number", "INV-0001", "repeats"],
  ["clients[9].id", before.client[0]!.id, "repeats"],
  ["invoices[1].id", before.invoice[0]!.id, "repeats"],
  ["invoiceLines[20].id", before.invoice[0]!.lines[0]!.id, "repeats"],
  ["jobPhotos[1].fileName", before.jobPhoto[0]!.fileName, "repeats"],
  ["quotes[1].jobId", before.quote[0]!.jobId, "repeats"],
  ...[
    "jobs[3].clientId",
    "jobPhotos[0].jobId",
    "materialUsages[2].materialId",
    "stockAdjustments[0].jobId",
    "expenses[0].categoryId",
    "invoices[0].jobId",
    "invoiceLines[8].invoiceId",
    "quoteLines[0].quoteId",
  ].map((place): [string, unknown, string] => [place, anId(), "points to a record"]),
])("%s as %j %s", async (place, value, fault) => {
  expect(await messageFor(edited(setting(place, value)))).toContain(` ${place} ${fault}`);
});

test.each(["clients", "invoiceLines", "expenseCategories"])(
  "the list %s is needed",
  async (key) => {
    expect(await messageFor(edited(setting(key, undefined)))).toContain(`“${key}” is missing`);
  },
);

test("a total or a count of lines past the limit names its record", async () => {
  const dear = edited(setting("invoiceLines[0].unitPrice", 1e14));
  expect(await messageFor(dear)).toContain("invoices[0] is outside");
  const long = edited((data) => {
    data.invoiceLines = Array.from({ length: 501 }, () => ({
      ...data.invoiceLines[0],
      id: anId(),
    }));
  });
  expect(await messageFor(long)).toContain("invoices[0] is outside");
});

test.each([
  ["tooLarge", { size: MAX_ZIP_BYTES + 1 }],
  ["unreadable", { read: () => Promise.reject(new Error("EIO")) }],
])("a file can be refused as %s before its content is read", async (reason, overrides) => {
  const files = [async () => ({ ...createFileReader(SMALL_BUSINESS), ...overrides })];
  await expect(restoreZips(device, [], { files })).rejects.toMatchObject({ reason });
});

test("a list that occurs twice is refused", async () => {
  const json = JSON.stringify(dataIn(SMALL_BUSINESS)).replace(/}$/, ',"jobs":[]}');
  expect(await messageFor(withData(json))).toContain("jobs is not valid");
});

test("another app's ZIP gets the installer's words first and the detail below", async () => {
  expect(await messageFor(withData('{"notes":[{"title":"Milk"}]}'))).toBe(
    "This is not a Panetally backup. Choose a file whose name starts with “panetally”.\nIts data.json has no backup version or date.",
  );
});

test("a broken reference names its record first and its path below", async () => {
  const zip = edited((data) =>
    Object.assign(data.jobs[0], { title: "Shop front", clientId: anId() }),
  );
  expect(await messageFor(zip)).toBe(
    "Nothing was restored. This backup has a damaged record (Jobs: Shop front). Try another backup.\nIn this backup, jobs[0].clientId points to a record that is not there.",
  );
});
