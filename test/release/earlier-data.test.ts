import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { ENTITIES, ENTITY_DEFINITIONS } from "@panetally/contracts/entities";
import { check } from "@panetally/contracts/validation";
import { dashboardFigures } from "@panetally/persistence/queries/dashboard";
import { recordsIn } from "@panetally/persistence/test/repositories";
import { map as mapValues } from "effect/Record";
import { describe, expect, test } from "vitest";

import { MIGRATION_DIGESTS } from "../../dev/fixtures/migration-digests";
import { openDiskDatabase } from "../../dev/lib/disk-database";
import { version } from "../../package.json";
import { dumpDatabase, FIXTURES_DIRECTORY, unpackFixture } from "../lib/fixtures";
import { scratchFolder } from "../lib/scratch";

const scratchDirectory = scratchFolder();

const REVENUE_BY_RELEASE: Record<string, number> = {
  // 1.2 × 245.500 + 10.000, less 2.500, with 19% tax.
  "1.0.0": 359_499,
  // A deposit of 1.2 × 100.000, less 2.500, with 19% tax. Then a payment of 2.000 and a refund of 0.500.
  "2.0.0": 141_325,
};

const readFixture = (release: string, fileName: string) =>
  JSON.parse(readFileSync(join(FIXTURES_DIRECTORY, release, fileName), "utf8"));

/** Starts on `directory`, and returns all that the app then holds. */
async function readAppData(directory: string) {
  const { repository, read, database } = await openDiskDatabase(directory);
  const { deviceState, editorDraft, ...records } = await recordsIn(repository).snapshot();
  const figures = await read(dashboardFigures, { today: "2026-03-14" });
  const photos = records.jobPhoto.map(({ fileName }) =>
    readFileSync(join(directory, deviceState[0]!.photoFolder, fileName)),
  );
  database.close();
  // No backup holds the first two.
  return { deviceState, editorDraft, userData: { records, figures, photos } };
}

/** A migration recalculates these, and they hold nothing of the user's. */
const omitSearchColumns = ({ search_text: _searchText, sort_text: _sortText, ...row }) => row;

// `toMatchObject` requires every field and every list item of the fixture, and allows only added
// fields. The added fields must be valid, and equal whether they came from the database or the backup.
describe.each(readdirSync(FIXTURES_DIRECTORY))("what version %s wrote", async (release) => {
  const expectedRecords = readFixture(release, "records.json");
  const openedDirectory = join(scratchDirectory, release, "opened");
  const databasePath = unpackFixture(release, openedDirectory);
  const expectedRows = mapValues(dumpDatabase(databasePath).rows, (rows) =>
    rows.map(omitSearchColumns),
  );
  const { deviceState, editorDraft, userData } = await readAppData(openedDirectory);
  const records = { ...userData.records, deviceState, editorDraft };

  test("the migrations that it shipped are unchanged", () => {
    const shipped = readFixture(release, "migrations.json");
    expect(shipped).not.toEqual([]);
    expect(MIGRATION_DIGESTS.slice(0, shipped.length)).toEqual(shipped);
  });

  test("its database opens with every field unchanged", () => {
    expect(records).toMatchObject(expectedRecords);
  });

  test("its database keeps every stored figure", () => {
    expect(dumpDatabase(databasePath).rows).toMatchObject(expectedRows);

    expect(userData.figures).toMatchObject({ revenueThisMonth: REVENUE_BY_RELEASE[release] });
  });

  test.each(ENTITIES)("each %s is valid under the current schema", (entity) => {
    const results = records[entity].map((record) =>
      check<unknown>(ENTITY_DEFINITIONS[entity].schema, record),
    );
    expect(results).toEqual(records[entity].map((value) => ({ ok: true, value })));
  });

  test("its backup restores to the same records, figures and photos as its database", async () => {
    const directory = join(scratchDirectory, release, "restored");
    const { restore, database } = await openDiskDatabase(directory);
    await restore(join(FIXTURES_DIRECTORY, release, "backup.zip"));
    database.close();
    expect((await readAppData(directory)).userData).toEqual(userData);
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

/** These come with a schema that two entities share, and no service fills them here. */
const ALWAYS_NULL_PATHS = [
  "cutList.replacedUsages.cutPlanId",
  "quote.issuedJob.signature",
  "quoteRevision.content.issuedJob.signature",
  "invoice.lines.option",
  "creditNote.issuedJob.signature",
];

test("this version has fixtures (`npm run fixtures`) that fill every field of every entity", () => {
  const records = readFixture(version, "records.json");
  expect(Object.keys(records).flatMap((entity) => neverFilled(records[entity], entity))).toEqual(
    ALWAYS_NULL_PATHS,
  );
});
