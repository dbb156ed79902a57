import { expect, test } from "vitest";

import { openImporter } from "../lib/importer";
import { createWorkbook } from "../lib/imports";

const { readInputs, readProblems } = await openImporter();

test.each([
  ["1.250", "16,06", 1_250_000, 16_06],
  ["1.250", "16.06", 1250, 16_06],
  ["1,250", "1,204.50", 1_250_000, 1204_50],
  ["1,250", "1.204,50", 1250, 1204_50],
  ["0,5", "1.204", 500, 1204_00],
  ["1\u00a0200", "$ 4", 1_200_000, 4_00],
  ["8.45E+01", "１６．０６", 84_500, 16_06],
  ["", "", 0, 0],
  ["2", "£-", 2000, 0],
])("quantity %j beside cost %j is %i at %i", async (quantityText, costText, quantity, unitCost) => {
  expect(
    await readInputs("material", `Name;Quantity;Cost\nGlass;${quantityText};${costText}`),
  ).toMatchObject([{ quantity, unitCost }]);
});

test("a workbook's numbers do not depend on the language", async () => {
  const importer = await openImporter("es");
  const workbook = createWorkbook([
    ["Material", "Cantidad", "Coste"],
    ["Vidrio", 1.125, 16.0624],
  ]);
  expect(await importer.readInputs("material", workbook)).toMatchObject([
    { quantity: 1125, unitCost: 16_06 },
  ]);
});

test.each([
  ["tubos", "2", "tube"],
  ["Sq. ft", "2", "ft2"],
  ["枚", "2", "sheet"],
  ["pair", "2", "pair"],
  ["", "2", "piece"],
  ["", "2 m²", "m2"],
])("unit %j with quantity %j is %s", async (unitText, quantityText, unit) => {
  expect(
    await readInputs("material", `Name,Unit,Qty\nGlass,${unitText},${quantityText}`),
  ).toMatchObject([{ unit, quantity: 2000 }]);
});

test.each([
  ["Stock #,Name,Qty\n1001,Float 4mm,3", { quantity: 3000 }],
  ["Item,Description,Qty\nFloat 4mm,Clear glass,3", { name: "Float 4mm" }],
  ["Item,Description,Qty\nGL-004,Float 4mm,3", { name: "Float 4mm" }],
  ["Name,Quantity (m²)\nFloat 4mm,3", { unit: "m2" }],
  ["Nama Barang,Banyaknya,Harga Satuan,Jumlah\nKaca,10,1500,15000", { quantity: 10_000 }],
])("%j gives %j", async (content, expected) => {
  expect(await readInputs("material", content)).toMatchObject([expected]);
});

test("sizes that differ only by a space between digits are two materials", async () => {
  expect(
    await readInputs("material", "Name,Qty\nBar 1 1/2,1\nBar 11/2,1\nBAR 11/2,1"),
  ).toHaveLength(2);
});

test("the cost is preferred to the selling price", async () => {
  expect(await readInputs("material", "Item,Price,Cost (£)\nGlass,30,12")).toMatchObject([
    { unitCost: 12_00 },
  ]);
});

test.each([
  ["Glass;m;1,250;4", /could be thousands or decimals/],
  ["Glass;m;-2;4", /cannot be negative/],
  ["Glass;m;2 kg;4", /“2 kg” is not a number/],
  ["Glass;m;2;0.035", /at most 2 decimal places/],
  ["Glass;m;999999;9999999999", /too large/],
  ["Total;;2;4", /row of totals/],
])("row %j is listed as %s", async (row, reason) => {
  expect(await readProblems("material", `Name;Unit;Quantity;Cost\n${row}`)).toEqual([
    expect.stringMatching(reason),
  ]);
});

test("a workbook's formula error is listed, and not read as 0", async () => {
  const createCell = (reference: string, type: string, text: string) =>
    `<c r="${reference}" t="${type}"><v>${text}</v></c>`;
  const workbook = createWorkbook(
    `<row r="1">${createCell("A1", "str", "Name")}${createCell("B1", "str", "Cost")}</row><row r="2">${createCell("A2", "str", "Glass")}${createCell("B2", "e", "#REF!")}</row>`,
  );
  expect(await readProblems("material", workbook)).toEqual([
    "2: Unit cost: “#REF!” is not a number.",
  ]);
});
