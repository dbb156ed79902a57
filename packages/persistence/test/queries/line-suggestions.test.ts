import { expect, test } from "vitest";

import { lineSuggestions } from "../../src/queries/line-suggestions";
import { aClient, aJob, aLine, anInvoice, aQuote } from "../lib/builders";
import { queryable } from "../lib/queryable";

test("a description is suggested once, at its latest price, whenever that was saved", async () => {
  const { put, read } = await queryable();
  const { id: clientId } = await put("client", aClient());
  const { id: jobId } = await put("job", aJob({ clientId }));
  const latest = { description: "Float glass", unit: "m2", unitPrice: 4500 };
  const cutting = { description: "Glass cutting", unit: null, unitPrice: 900 };
  const earlier = [
    aLine({ description: "float GLASS" }),
    aLine(cutting),
    aLine({ description: "Labour" }),
  ];
  await put("quote", aQuote({ jobId, lines: [aLine(latest)] }));
  await put("invoice", anInvoice({ clientId, issueDate: "2025-01-01", lines: earlier }));
  expect(await read(lineSuggestions, { search: "gla" })).toMatchObject([latest, cutting]);
});

test("there are at most three, and an old line is found behind any number of others", async () => {
  const { put, read } = await queryable();
  const { id: clientId } = await put("client", aClient());
  const panes = Array.from({ length: 400 }, (_, size) => aLine({ description: `Pane ${size}` }));
  await put(
    "invoice",
    anInvoice({ clientId, lines: [aLine({ description: "Cat flap" }), ...panes] }),
  );
  expect(await read(lineSuggestions, { search: "pane" })).toHaveLength(3);
  expect(await read(lineSuggestions, { search: "flap" })).toMatchObject([
    { description: "Cat flap" },
  ]);
});
