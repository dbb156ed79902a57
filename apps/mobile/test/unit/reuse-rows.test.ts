import { expect, test } from "vitest";

import { reuseUnchangedRows } from "@/lib/reuse-rows";

const previousRows = [
  { id: "a", name: "Alder" },
  { id: "b", name: "Bayside" },
];

test("equal rows give a new array", () => {
  expect(reuseUnchangedRows(previousRows, structuredClone(previousRows))).not.toBe(previousRows);
});

test("an unchanged row keeps its identity at a new index", () => {
  const [row] = reuseUnchangedRows(previousRows, [{ id: "b", name: "Bayside" }]);
  expect(row).toBe(previousRows[1]);
});

test.each([
  ["an edit", [previousRows[0], { id: "b", name: "Bayview" }]],
  ["a removal", [previousRows[0]]],
  ["a new order", previousRows.toReversed()],
])("the result reflects %s", (_change, rows) => {
  expect(reuseUnchangedRows(previousRows, rows)).toEqual(rows);
});
