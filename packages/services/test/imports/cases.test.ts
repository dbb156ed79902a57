import { extractPhoneNumber } from "@panetally/contracts/phone-numbers";
import { describeFailure } from "@panetally/i18n/failure-text";
import { clientList } from "@panetally/persistence/queries/clients";
import { expect, test } from "vitest";

import { commitImport } from "../../src/imports/commit-import";
import { openImporter } from "../lib/importer";
import { readImportCase } from "../lib/imports";

const { readInputs, readPlan, readProblems, readFailure, localizer } = await openImporter();

test("a French file with a title, empty rows and quoted cells", async () => {
  expect(await readPlan("client", readImportCase("semicolons-fr.csv"))).toMatchObject({
    added: [
      {
        number: 4,
        input: {
          name: "Élodie Exemple",
          phone: "06 39 98 00 01",
          email: "elodie@example.com",
          address: "3 rue du Verre\n69002 Lyon",
        },
      },
      { input: { name: 'Café "Le Témoin"', phone: "04 65 71 00 02", email: null } },
    ],
    duplicates: [],
    failed: [],
  });
});

test.each([
  ["テスト工務店", "0300000001"],
  ["見本 太郎", "09000000002"],
])("%s from a Japanese file is dialled and found as %s", async (name, number) => {
  const importer = await openImporter();
  await importer.run(
    commitImport(await importer.readPlan("client", readImportCase("tabs-ja.txt"))),
  );
  const [client, ...others] = await importer.read(clientList, {
    search: number,
    region: "JP",
    limit: 9,
    offset: 0,
  });
  expect([client!.name, extractPhoneNumber(client!.phone!, "JP"), others]).toEqual([
    name,
    number,
    [],
  ]);
});

test("an address book's export joins names, and finds its repeat and its nameless row", async () => {
  expect(await readPlan("client", readImportCase("split-names.csv"))).toMatchObject({
    added: [
      { input: { name: "Ana Test", phone: "+44 7700 900123", email: "ana@example.com" } },
      { input: { name: "Sample Joinery", notes: null } },
    ],
    duplicates: [{ number: 4 }],
    failed: [{ number: 5, problem: { code: "noName" } }],
  });
});

test("vCards of versions 2.1 and 3.0", async () => {
  expect(await readInputs("client", readImportCase("contacts.vcf"))).toMatchObject([
    { name: "Nguyễn Văn Mẫu", phone: "0900000001" },
    {
      name: "Sam Test",
      phone: "+1 202 555 0100",
      address: "1 Sample Street, Unit 2, Springfield, 00001",
    },
  ]);
});

test("Spanish materials have their units and decimal commas", async () => {
  expect(await readInputs("material", readImportCase("materials-es.csv"))).toMatchObject([
    { name: "Vidrio 6 mm", unit: "m2", quantity: 84_500, unitCost: 16_06 },
    { name: "Perfil blanco", unit: "m", quantity: 120_000, unitCost: 1204_50 },
  ]);
});

test("a quantity in words is listed with its row", async () => {
  expect(await readProblems("material", readImportCase("materials-es.csv"))).toEqual([
    "4: Quantity: “doce” is not a number.",
  ]);
});

test("a Windows-1252 file gets a message that names the encoding and the .xlsx", async () => {
  const failure = await readFailure("client", readImportCase("windows-1252.csv"));
  expect(describeFailure(failure, localizer)).toMatch(/encoding is not UTF-8.*\.xlsx/);
});
