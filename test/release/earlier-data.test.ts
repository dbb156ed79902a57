import { cpSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";

import { ENTITIES } from "@panetally/contracts/entities";
import { dashboardFigures } from "@panetally/persistence/queries/dashboard";
import { recordsIn } from "@panetally/persistence/test/repositories";
import { describe, expect, onTestFinished, test } from "vitest";

import { MIGRATION_DIGESTS } from "../../dev/fixtures/migration-digests";
import { booksIn } from "../../dev/lib/books";
import { version } from "../../package.json";
import { scratchFolder } from "../lib/scratch";

const FIXTURES = join(import.meta.dirname, "fixtures");

const scratch = scratchFolder();

const keptBy = (release: string, file: string) =>
  JSON.parse(readFileSync(join(FIXTURES, release, file), "utf8"));

async function open(folder: string) {
  const books = await booksIn(folder);
  onTestFinished(() => void books.database.close());
  return { ...books, ...recordsIn(books.repository) };
}

describe.each(readdirSync(FIXTURES))("what version %s wrote", (release) => {
  const kept = join(FIXTURES, release);
  const records = keptBy(release, "records.json");

  test("the migrations that it shipped are unchanged", () => {
    const shipped = keptBy(release, "migrations.json");
    expect(shipped).not.toEqual([]);
    expect(MIGRATION_DIGESTS.slice(0, shipped.length)).toEqual(shipped);
  });

  test("its database opens to every record", async () => {
    const folder = join(scratch, release, "opened");
    cpSync(kept, folder, { recursive: true });
    writeFileSync(
      join(folder, "panetally.db"),
      gunzipSync(readFileSync(join(kept, "panetally.db.gz"))),
    );
    const { snapshot, read } = await open(folder);
    expect(await snapshot()).toEqual(records);
    // 1.2 × 245.500 + 10.000, less 2.500, with 19% tax.
    expect(await read(dashboardFigures, { today: "2026-03-14" })).toMatchObject({
      revenueThisMonth: 359_499,
    });
  });

  test("its backup restores to every record and photo", async () => {
    const folder = join(scratch, release, "restored");
    const { restore, snapshot } = await open(folder);
    await restore(join(kept, "backup.zip"));
    const restored = await snapshot();
    expect(restored).toEqual({ ...records, deviceState: expect.anything() });
    for (const { fileName } of restored.jobPhoto) {
      expect(readFileSync(join(folder, restored.deviceState[0]!.photoFolder, fileName))).toEqual(
        readFileSync(join(kept, records.deviceState[0].photoFolder, fileName)),
      );
    }
  });
});

/** The paths of the fields, at any depth, that are null or missing in every one of the values. */
function neverFilled(values: unknown[], path: string): string[] {
  const filled = values.flat().filter((value) => value !== null && value !== undefined);
  if (filled.length === 0) return [path];
  const fields = typeof filled[0] === "object" ? Object.keys(filled[0]) : [];
  return fields.flatMap((field) =>
    neverFilled(
      filled.map((value) => Reflect.get(value, field)),
      `${path}.${field}`,
    ),
  );
}

test("this version has fixtures (`npm run fixtures`) that fill every field of every entity", () => {
  const records = keptBy(version, "records.json");
  expect(ENTITIES.flatMap((entity) => neverFilled(records[entity], entity))).toEqual([]);
});
