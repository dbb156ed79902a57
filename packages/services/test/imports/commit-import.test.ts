import { IMPORT_KINDS } from "@panetally/contracts/imports/columns";
import { describe, expect, test } from "vitest";

import { commitImport } from "../../src/imports/commit-import";
import { cancelAt } from "../lib/backups";
import { openImporter } from "../lib/importer";
import { createClientGrid, toCsv } from "../lib/imports";
import { expectAllOrNothing } from "../lib/suites";

const FILES = {
  client: toCsv(createClientGrid(300)),
  material: "Name,Unit,Quantity,Cost\nFloat 6 mm,m2,84.5,16.06\nSilicone,tube,0,4",
  product: "Name,Unit,Price\nMirror 4 mm,m2,84.50\nFitting,hour,45",
};

describe.each(IMPORT_KINDS)("an import of kind %s", (kind) => {
  test("writes nothing for its preview", async () => {
    const importer = await openImporter();
    const before = await importer.snapshot();
    await importer.readPlan(kind, FILES[kind]);
    expect(await importer.snapshot()).toEqual(before);
  });

  test("is all or nothing", async () => {
    const importer = await openImporter();
    const plan = await importer.readPlan(kind, FILES[kind]);
    await expectAllOrNothing(importer, commitImport(plan));
    expect(await importer.list(kind, {})).toHaveLength(plan.added.length);
  });

  test("adds nothing from the same file again", async () => {
    const importer = await openImporter();
    const plan = await importer.readPlan(kind, FILES[kind]);
    await importer.run(commitImport(plan));
    expect(await importer.readPlan(kind, FILES[kind])).toMatchObject({
      added: [],
      duplicates: plan.added,
    });
  });
});

test("a cancelled import changes nothing", async () => {
  const importer = await openImporter();
  const plan = await importer.readPlan("client", FILES.client);
  await importer.refusal(commitImport(plan, cancelAt(50)));
  expect(await importer.list("client", {})).toEqual([]);
});

test("imported stock is opening stock, and makes no expense", async () => {
  const importer = await openImporter();
  await importer.run(commitImport(await importer.readPlan("material", FILES.material)));
  expect(await importer.list("stockAdjustment", {})).toMatchObject([
    { kind: "opening", delta: 84_500, unitCost: 16_06 },
  ]);
  expect(await importer.list("expense", {})).toEqual([]);
});
