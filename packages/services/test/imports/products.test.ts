import { LANGUAGES } from "@panetally/contracts/languages";
import type { Product } from "@panetally/contracts/products/records";
import { expect, test } from "vitest";

import { aMaterial, aProduct } from "../../../persistence/test/lib/builders";
import { commitImport } from "../../src/imports/commit-import";
import { getRoleLabel } from "../../src/imports/row-problems";
import { openImporter } from "../lib/importer";
import { createWorkbook } from "../lib/imports";

const readProducts = async (content: string | Uint8Array) =>
  (await openImporter()).readInputs("product", content);

/** Imports `content` over one stored "Mirror" at 100.00 for a m². */
async function importOverMirror(content: string, fields?: Partial<Product>) {
  const importer = await openImporter();
  const mirror = await importer.put("product", aProduct({ name: "Mirror", ...fields }));
  const problems = await importer.readProblems("product", content);
  await importer.run(commitImport(await importer.readPlan("product", content)));
  return { mirror, problems, products: await importer.list("product", {}) };
}

test("a workbook's columns become a product", async () => {
  const workbook = createWorkbook([
    ["SKU", "Description", "Unit", "Cost", "Selling price"],
    ["FL-6", "Float 6 mm", "m²", 16.06, 42.5],
  ]);
  expect(await readProducts(workbook)).toEqual([
    { name: "Float 6 mm", code: "FL-6", unit: "m2", unitPrice: 42_50, unitCost: 16_06 },
  ]);
});

test.each(LANGUAGES)("the app's own column names are recognized in %s", async (language) => {
  const importer = await openImporter(language);
  const roles = ["name", "code", "unit", "unitPrice", "unitCost"] as const;
  const headings = roles.map((role) => getRoleLabel("product", role, importer.localizer));
  expect(await importer.readInputs("product", `${headings.join(";")}\nMirror;M4;m2;50;20`)).toEqual(
    [{ name: "Mirror", code: "M4", unit: "m2", unitPrice: 50_00, unitCost: 20_00 }],
  );
});

test.each([
  ["sq ft", "ft2"],
  ["Sq. Ft.", "ft2"],
  ["m²", "m2"],
  ["/m2", "m2"],
  ["€/ml", "m"],
  ["Rft", "ft"],
  ["per hour", "hour"],
  ["l’heure", "hour"],
  ["por día", "day"],
  ["每平方米", "m2"],
  ["each", "piece"],
  ["", "piece"],
  ["pair", "pair"],
])("the unit %j is read as %s", async (text, unit) => {
  expect(await readProducts(`Name,Unit,Price\nFitting,${text},45`)).toMatchObject([{ unit }]);
});

test.each(["Price per m²", "Price (m²)", "Price/sqm", "Prix (€/m²)", "Precio por m2"])(
  "the heading %j gives the unit",
  async (heading) => {
    expect(await readProducts(`Name,${heading}\nMirror,45`)).toMatchObject([
      { unit: "m2", unitPrice: 45_00 },
    ]);
  },
);

test("a price's cell can give the unit", async () => {
  expect(await readProducts("Name,Price\nMirror,£45.50/m²")).toMatchObject([
    { unit: "m2", unitPrice: 45_50 },
  ]);
});

test.each(["", "-"])(
  "a new product with the price %j is listed, not added for nothing",
  async (price) => {
    const { problems } = await importOverMirror(`Name,Price\nFloat glass,${price}`);
    expect(problems).toEqual(["2: It is a new product, and has no selling price."]);
  },
);

test("a row that names a stored product changes only its price", async () => {
  const { mirror, products } = await importOverMirror("Name,Price,Cost\nmirror,110,", {
    minimum: 500,
    unitCost: 30_00,
  });
  expect(products).toEqual([{ ...mirror, unitPrice: 110_00 }]);
});

test("a list of costs leaves the selling price alone", async () => {
  const { mirror, products } = await importOverMirror("Name,Cost\nMirror,35");
  expect(products).toEqual([{ ...mirror, unitCost: 35_00 }]);
});

test("a product with a recipe takes no cost from a file", async () => {
  const recipe = [{ name: null, materialId: aMaterial().id, count: 1000, lengths: [] }];
  const { mirror, products } = await importOverMirror("Name,Cost\nMirror,35", { recipe });
  expect(products).toEqual([mirror]);
});

test("a price in another unit is listed and not applied", async () => {
  const { mirror, products, problems } = await importOverMirror("Name,Unit,Price\nMirror,sq ft,9");
  expect(problems).toEqual(["2: A product of this name is priced by another unit: m²."]);
  expect(products).toEqual([mirror]);
});

test("a namesake with another code is another product", async () => {
  const { products } = await importOverMirror("Name,Code,Price\nMirror,M6,130", { code: "M4" });
  expect(products).toMatchObject([
    { code: "M4", unitPrice: 100_00 },
    { code: "M6", unitPrice: 130_00 },
  ]);
});

test("a second price for one name is listed and not applied", async () => {
  const { products, problems } = await importOverMirror("Name,Price\nMirror,110\nMirror,120");
  expect(problems).toEqual([expect.stringMatching(/^3: Row 2 has this name with another price/)]);
  expect(products).toMatchObject([{ unitPrice: 110_00 }]);
});
