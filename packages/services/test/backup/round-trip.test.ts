import { ENTITY_DEFINITIONS, LIST_ENTITIES } from "@panetally/contracts/entities";
import { listFileNames } from "@panetally/contracts/record-files";
import { createSchemaGuard } from "@panetally/contracts/schema-guard";
import { check } from "@panetally/contracts/validation";
import fc from "fast-check";
import { expect, test } from "vitest";

import { generateBusiness } from "../lib/any-business";
import { backUp, readUserData, restoreOnNewDevice } from "../lib/backups";
import { startDevice } from "../lib/device";

test("a restore returns every field of every entity, and every photo byte for byte", async () => {
  const property = fc.asyncProperty(fc.gen(), async (generate) => {
    const device = await startDevice();
    const { settings, lists } = generateBusiness(generate);
    device.sqlite.exec("DELETE FROM expense_categories");
    await device.records.put("settings", settings);
    for (const entity of LIST_ENTITIES) await device.records.put(entity, ...lists[entity]);
    for (const fileName of LIST_ENTITIES.flatMap((entity) =>
      listFileNames(entity, lists[entity]),
    )) {
      device.files.contents.set(
        `photos/${fileName}`,
        generate(fc.uint8Array, { size: "large", minLength: 1 }),
      );
    }

    const restored = await restoreOnNewDevice((await backUp(device)).zip);

    const { photos } = await readUserData(device);
    expect(await readUserData(restored)).toEqual({ ...lists, settings: [settings], photos });
  });
  await fc.assert(property, { seed: 5, numRuns: 30, endOnFailure: true });
});

const GENERATED_RECORDS = fc
  .sample(fc.gen(), { seed: 6, numRuns: 5 })
  .map(generateBusiness)
  .flatMap(({ lists }) =>
    LIST_ENTITIES.flatMap((entity) =>
      lists[entity].map((record) => ({ record, schema: ENTITY_DEFINITIONS[entity].schema })),
    ),
  );

test("a schema's guard accepts every valid record", () => {
  expect(
    GENERATED_RECORDS.filter(({ record, schema }) => !createSchemaGuard(schema.ast)(record)),
  ).toEqual([]);
});

const REPLACEMENTS = [
  null,
  undefined,
  "",
  " padded ",
  "a\0b",
  "\ud800",
  "x".repeat(10_001),
  "2026-02-30",
  "1999-01-01",
  -1,
  0,
  0.5,
  1e15,
  true,
  [],
  {},
];

/** Copies of `value` in which one node, at any depth, is replaced. */
function listMutations(value: unknown): unknown[] {
  if (typeof value !== "object" || value === null) return REPLACEMENTS;
  const nestedMutations = Object.entries(value).flatMap(([key, child]) =>
    listMutations(child).map((mutation) =>
      Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: mutation }),
    ),
  );
  return [...REPLACEMENTS, ...nestedMutations];
}

test("a schema's guard accepts nothing that decoding would reject or change", () => {
  for (const { record, schema } of GENERATED_RECORDS) {
    for (const value of listMutations(record).filter(createSchemaGuard(schema.ast))) {
      expect(check<unknown>(schema, value)).toEqual({ ok: true, value });
    }
  }
});
