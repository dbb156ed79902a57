import { expect, test } from "vitest";

import cases from "../../../contracts/test/cases/search.json";
import { clientList } from "../../src/queries/clients";
import { invoiceList } from "../../src/queries/invoices";
import { jobList } from "../../src/queries/jobs";
import { lineSuggestions } from "../../src/queries/line-suggestions";
import { materialList } from "../../src/queries/stock";
import { aClient, aJob, aLine, aMaterial, anInvoice } from "../lib/builders";
import { queryable } from "../lib/queryable";

test.each(cases)(
  "every list: $query in $text is $found",
  async ({ text, query: search, found }) => {
    const { put, read, column } = await queryable();
    const named = await put("client", aClient({ name: text }));
    const plain = await put("client", aClient({ name: "X" }));
    await put(
      "job",
      aJob({ clientId: named.id, title: "X" }),
      aJob({ clientId: plain.id, title: text }),
    );
    await put(
      "invoice",
      anInvoice({ clientId: named.id, number: "X", lines: [aLine({ description: text })] }),
    );
    await put("invoice", anInvoice({ clientId: plain.id, number: text, lines: [] }));

    expect(await column("id", clientList, { search })).toHaveLength(found ? 1 : 0);
    expect(await column("id", jobList, { search })).toHaveLength(found ? 2 : 0);
    expect(await column("id", invoiceList, { search })).toHaveLength(found ? 2 : 0);
    expect(await read(lineSuggestions, { search })).toHaveLength(found ? 1 : 0);
  },
);

test("a pasted page, or SQL, is only text that finds nothing", async () => {
  const { put, column } = await queryable();
  await put("job", aJob({ clientId: (await put("client", aClient())).id }));
  const page = Array.from({ length: 5000 }, (_, word) => `word${word}`).join(" ");
  expect(await column("id", jobList, { search: page })).toEqual([]);
  expect(await column("id", jobList, { search: "') or 1=1 --" })).toEqual([]);
});

async function openSearchedRecords() {
  const database = await queryable();
  const { id: clientId } = await database.put("client", aClient({ address: "1 Mill Road" }));
  const { id: jobId } = await database.put(
    "job",
    aJob({ clientId, title: "Porch", siteAddress: "2 Hill Lane" }),
  );
  await database.put(
    "invoice",
    anInvoice({ clientId, jobId, number: "INV-0012" }),
    anInvoice({ clientId, number: "INV-0013" }),
  );
  return database;
}

test("a client is found by its street", async () => {
  expect(
    await (await openSearchedRecords()).column("id", clientList, { search: "mill road" }),
  ).toHaveLength(1);
});

test.each(["hill lane", "mill road"])("a job is found by the street %j", async (search) => {
  expect(await (await openSearchedRecords()).column("title", jobList, { search })).toEqual([
    "Porch",
  ]);
});

test.each(["porch", "hill lane", "INV-12", "INV-0012", "inv 12", "inv12"])(
  "an invoice is found by %j",
  async (search) => {
    expect(await (await openSearchedRecords()).column("number", invoiceList, { search })).toEqual([
      "INV-0012",
    ]);
  },
);

test.each([
  ["+44 7700 900123", "07700 900123", "GB"],
  ["07700 900123", "+44 7700 900123", "GB"],
  ["+44 7700 900123", "07700 900123", "US"],
  ["07700 900123", "+44 7700 900123", null],
  ["07700 900123", "0044 7700 900123", "FR"],
  ["07700 900123", "+44 7700", "GB"],
  ["+33 6 12 34 56 78", "06 12", "FR"],
  ["07700 900123", "ana +44 7700 900123", "GB"],
  ["(202) 555-0100", "1 202 555 0100", "US"],
  ["९८७६५४३२१०", "98765 43210", "IN"],
])("a client saved with %s is found by %s in %s", async (phone, search, region) => {
  const { put, column } = await queryable();
  await put("client", aClient({ phone }), aClient({ phone: "020 7946 0000" }));
  expect(await column("phone", clientList, { search, region })).toEqual([phone]);
});

test.each([
  ["material", aMaterial, materialList],
  ["client", aClient, clientList],
] as const)("%s names sort with their numbers in numeric order", async (entity, build, query) => {
  const expected = [
    "Float",
    "Float 4 mm",
    "Float 6mm",
    "Float 6.38 mm",
    "Float 6,4 mm",
    "Float 10 mm",
    "Float 12 mm",
    "Float bronze",
  ];
  const { put, column } = await queryable();
  for (const name of expected.toSorted()) await put(entity, build({ name }));
  expect(await column("name", query, {})).toEqual(expected);
});
