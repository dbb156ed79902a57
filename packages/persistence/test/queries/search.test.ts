import { expect, test } from "vitest";

import cases from "../../../contracts/test/cases/search.json";
import { clientList } from "../../src/queries/clients";
import { invoiceList } from "../../src/queries/invoices";
import { jobList } from "../../src/queries/jobs";
import { lineSuggestions } from "../../src/queries/line-suggestions";
import { aClient, aJob, aLine, anInvoice } from "../lib/builders";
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
