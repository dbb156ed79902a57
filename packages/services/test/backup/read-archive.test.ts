import { expect, test } from "vitest";

import {
  readUserData,
  dataIn,
  edited,
  ENTRIES,
  restoreOnNewDevice,
  SMALL_BUSINESS,
  withData,
} from "../lib/backups";
import { unzip, createZip } from "../lib/zip";

const restored = async (zip: Uint8Array) => readUserData(await restoreOnNewDevice(zip));
const original = await restored(SMALL_BUSINESS);

const renamed = (rename: (name: string) => string, entries = ENTRIES) =>
  entries.map((entry) => ({ ...entry, name: rename(entry.name) }));
const enclosed = renamed((name) => `Sauvegarde déc/${name}`);
const folders = ["Sauvegarde déc/", "Sauvegarde déc/photos/"].map((name) => ({
  name,
  content: "",
}));
const clutter = [
  "__MACOSX/data.json",
  "__MACOSX/Sauvegarde déc/._data.json",
  "Sauvegarde déc/.DS_Store",
  "Sauvegarde déc/photos/Thumbs.db",
].map((name) => ({ name, content: Uint8Array.of(0, 5, 22, 7, 255) }));

const data = dataIn(SMALL_BUSINESS);
const rewritten = (change: (key: string, value: unknown) => unknown) =>
  withData(JSON.stringify(data, change));
const respelled = (from: string | RegExp, to: string) =>
  withData(JSON.stringify(data).replaceAll(from, to));

test.each<[string, Uint8Array]>([
  ["an enclosing folder", createZip([...folders, ...enclosed])],
  ["what macOS and Windows leave behind", createZip([...clutter, ...enclosed, ...clutter])],
  ["stored entries in another order", createZip([...ENTRIES].reverse(), { stored: true })],
  ["data descriptors", createZip([...folders, ...enclosed], { descriptors: true })],
  ["stored entries with descriptors", createZip(ENTRIES, { stored: true, descriptors: true })],
  [
    "empty stored entries with descriptors",
    createZip([{ name: "photos/", content: "" }, ...ENTRIES, { name: ".nomedia", content: "" }], {
      stored: true,
      descriptors: true,
    }),
  ],
  [
    "backslashes",
    createZip(renamed((name) => name.replaceAll("/", "\\"), [...folders, ...enclosed])),
  ],
  ["ZIP64 records", createZip(ENTRIES, { zip64: true })],
  [
    "its members in alphabetical order",
    withData(
      JSON.stringify(
        Object.fromEntries(
          Object.keys(data)
            .sort()
            .map((key) => [key, data[key]]),
        ),
      ),
    ),
  ],
  [
    "unknown lists and members",
    withData(JSON.stringify({ "a list": [{ id: 1 }], tags: ["x"], extra: { jobs: [] }, ...data })),
  ],
  ["a leading ./", createZip(renamed((name) => `./${name}`))],
  [
    "a byte-order mark, indents and CRLF",
    withData(`\uFEFF${JSON.stringify(data, null, 2)}\n`.replaceAll("\n", "\r\n")),
  ],
  ["no nulls", rewritten((_, value) => value ?? undefined)],
  ["unknown fields", respelled('{"id"', '{"colour":"red","total":1,"id"')],
  ["moments without milliseconds", respelled(":00.000Z", ":00Z")],
  ["moments with microseconds and no zone", respelled("T12:00:00.000Z", " 12:00:00.000000")],
  ["moments in another zone", respelled("T12:00:00.000Z", "T17:30+0530")],
  ["days as midnights", respelled(/(-\d\d-\d\d)"/g, '$1T00:00:00.000Z"')],
  [
    "floating-point noise",
    rewritten((key, value) => (key === "delta" ? Number(value) + 0.1 + 0.2 - 0.3 : value)),
  ],
  ["a language with its region", respelled('"language":"en"', '"language":"en-GB"')],
])("a backup with %s restores like the original", async (_name, zip) => {
  expect(await restored(zip)).toEqual(original);
});

test("a photo is found after macOS has split the accent in its name", async () => {
  const [fileName, bytes] = original.photos[0]!;
  const entries = unzip(edited((file) => (file.jobPhotos[0].fileName = "fen\u00eatre.jpg")));
  const zip = createZip(renamed((name) => name.replace(fileName!, "fene\u0302tre.jpg"), entries));
  expect((await restored(zip)).photos[0]).toEqual(["fen\u00eatre.jpg", bytes]);
});

test("a file with only the fields that the format requires takes the defaults", async () => {
  const { settings, quote, expenseCategory } = await restored(
    edited((file) => {
      file.expenses = [];
      for (const key of ["quotes", "quoteLines", "expenseCategories"]) delete file[key];
      for (const key of ["nextQuoteSeq", "business"]) delete file.settings[key];
    }),
  );
  expect(quote).toEqual([]);
  expect(expenseCategory).toHaveLength(6);
  expect(settings).toMatchObject([
    { currencyDecimals: 2, quotePrefix: "QUO-", nextQuoteSeq: 1, paymentTermsDays: 14 },
  ]);
});
