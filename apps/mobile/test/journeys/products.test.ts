import { saveProduct } from "@panetally/services/products/products";
import { expect } from "vitest";

import { aProduct } from "../../../../packages/persistence/test/lib/builders";
import type { App } from "../lib/app";
import { chooseBackup } from "../lib/backup";
import { journey } from "../lib/journey";
import { seedRecords } from "../lib/seed";
import { fillAll, searchFor } from "../lib/steps";

async function finishPart(app: App, materialId: string, allowances: ReadonlyArray<string>) {
  await app.pick("field-materialId", materialId);
  for (const [index, allowance] of allowances.entries())
    await app.id("field-allowance").nth(index).fill(allowance);
  await app.tap("action-finishPart");
}

async function startWithProducts(app: App, names: ReadonlyArray<string>) {
  await seedRecords(app, async ({ run }) => {
    for (const name of names) await run(saveProduct({ ...aProduct({ name }), id: null }));
  });
  await app.open("/more/products");
}

journey(
  "a template asks for its allowances, and shows the cuts, cost and price",
  async ({ app }) => {
    const { profile, glass, roller } = await seedRecords(app, async ({ addMaterial }) => ({
      profile: await addMaterial({ name: "Profile", unit: "m", unitCost: 10_00 }),
      glass: await addMaterial({ unitCost: 20_00 }),
      roller: await addMaterial({ name: "Nylon roller", unit: "piece", unitCost: 1_50 }),
    }));
    await app.open("/more/products/new");
    await app.tap("option-mm");
    await app.pick("field-unit", "m2");
    await fillAll(app, { name: "Slider", unitPrice: "200" });
    await app.pick("action-useTemplate", "sliding2");

    await app.pick("field-materialId", profile.id);
    await app.tap("save");
    await app.expectText("error", "This is required.");
    await fillAll(app, { allowance: "40" });
    await app.tap("action-finishPart");
    await app.tap("action-removePart");
    await app.tap("action-removePart");
    await finishPart(app, profile.id, ["35"]);
    await finishPart(app, glass.id, ["60", "110"]);
    await finishPart(app, roller.id, []);

    await app.expectText("part", /2 × Pane.*690 × 1090 mm/);
    await app.expectText("figure-sampleCost", "$111.88");
    await app.expectText("figure-samplePrice", "$360.00");
    await fillAll(app, { width: "100" });
    await app.expectText("invalid-part", /“Pane” comes to 0 or less/);

    await app.tap("option-cm");
    await app.tap("confirm");
    await app.tap("save");
    await app.tap("row", "4 parts");
    await app.expectText("part", /Width ÷ 2 − 6Height − 11.*69 × 109 cm/);
  },
);

journey("the prices that a search shows are raised after a preview", async ({ app }) => {
  await startWithProducts(app, ["Mirror", "Sealed unit"]);
  await searchFor(app, "mirror");
  await app.tap("action-changePrices");
  await fillAll(app, { percent: "7.5" });
  await app.expectText("price-change", /Mirror\$100.00 → \$107.50/);
  await app.tap("save");
  await searchFor(app, "");
  await app.expectText("row", /Mirror\$107.50/);
  await app.expectText("row", /Sealed unit\$100.00/);
});

journey("an imported list adds products and updates a stored price", async ({ app }) => {
  await startWithProducts(app, ["Mirror"]);
  const file = Buffer.from("Item,Unit,Rate\nMirror,sq m,110\nFitting,per hour,45");
  await chooseBackup(app, file, "action-import");
  await app.expectText("import-updated", /\$100.00 → \$110.00/);
  await app.tap("confirm");
  await app.expectText("row", /Fitting\$45.00per hour/);
  await app.expectText("row", /Mirror\$110.00/);
});

journey("a copy is queried for its name, and outlives the original", async ({ app }) => {
  await startWithProducts(app, ["Mirror"]);
  await app.tap("row");
  await app.tap("action-duplicate");
  await app.sees("New product");
  await fillAll(app, { name: "mirror", unitPrice: "120" });
  await app.tap("save");
  await app.sees("You already have “Mirror”");
  await app.tap("confirm");

  await app.tap("row", "$100.00");
  await app.tap("action-delete");
  await app.tap("confirm");
  await app.expectText("row", /mirror\$120.00/);
  await app.waitForIdle();
  expect(await app.id("row").count()).toBe(1);
});
