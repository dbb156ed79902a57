import { expect, test } from "vitest";

import {
  categoryList,
  expenseDetail,
  expenseList,
  expenseMonths,
  expenseTotal,
} from "../../src/queries/expenses";
import { aCategory, aClient, aJob, anExpense } from "../lib/builders";
import { queryable } from "../lib/queryable";

const { put, read, connection } = await queryable();
const job = await put("job", aJob({ clientId: (await put("client", aClient())).id }));
const fuel = await put("expenseCategory", aCategory({ name: "fuel" }));
const tools = await put("expenseCategory", aCategory({ name: "tools" }));
const linked = await put(
  "expense",
  anExpense({ categoryId: fuel.id, date: "2026-03-31", amount: 1, jobId: job.id }),
  anExpense({ categoryId: tools.id, date: "2026-03-01", amount: 20 }),
  anExpense({ categoryId: fuel.id, date: "2026-04-01", amount: 300 }),
  anExpense({ categoryId: fuel.id, date: "2019-12-31", amount: 4000 }),
  anExpense({ categoryId: fuel.id, date: "2026-03-31", amount: 50_000 }),
);

test.each([
  ["nothing", {}, [300, 50_000, 1, 20, 4000], 54_321],
  ["a month", { month: "2026-03", categoryId: null }, [50_000, 1, 20], 50_021],
  ["a category", { month: null, categoryId: tools.id }, [20], 20],
  ["both", { month: "2026-03", categoryId: fuel.id }, [50_000, 1], 50_001],
  ["a job", { jobId: job.id }, [1], 1],
  ["an empty month", { month: "2026-02" }, [], 0],
])("filtered by %s, the list and its total agree", async (_by, filter, amounts, total) => {
  const rows = await read(expenseList, { ...filter, limit: 10, offset: 0 });
  expect(rows.map(({ amount }) => amount)).toEqual(amounts);
  expect(await read(expenseTotal, filter)).toBe(total);
});

test("a later page goes on from the one before", async () => {
  expect(await read(expenseList, { limit: 2, offset: 2 })).toMatchObject([
    { amount: 1, category: fuel, job: { id: job.id, title: job.title } },
    { amount: 20, category: tools, job: null },
  ]);
});

test("an expense is read with its category and job, and an unknown one is null", async () => {
  const detail = await read(expenseDetail, { id: linked.id });
  expect(detail).toEqual({
    ...linked,
    order: null,
    category: fuel,
    job: { id: job.id, title: job.title },
    receiptDirectory: null,
  });
  expect(await read(expenseDetail, { id: "nothing" })).toBeNull();
});

test("only the months that have expenses are offered, however old", async () => {
  expect(await read(expenseMonths, null)).toEqual(["2026-04", "2026-03", "2019-12"]);
  expect(await (await queryable()).read(expenseMonths, null)).toEqual([]);
});

test("each category says whether it has expenses", async () => {
  const unused = await put("expenseCategory", aCategory());
  expect(new Set(await read(categoryList, null))).toEqual(
    new Set([
      { ...fuel, inUse: true },
      { ...tools, inUse: true },
      { ...unused, inUse: false },
    ]),
  );
});

test.each([
  ["expenses_by_date", {}],
  ["expenses_by_date", { month: "2026-03" }],
  ["expenses_by_category", { month: "2026-03", categoryId: fuel.id }],
  ["expenses_by_job", { jobId: job.id }],
])("a page and its total come from %s with no sort: %j", async (index, filter) => {
  const page = await connection.planOf(() =>
    read(expenseList, { ...filter, limit: 30, offset: 0 }),
  );
  expect(page).toContain(`INDEX ${index}`);
  expect(page).not.toContain("TEMP B-TREE");
  expect(await connection.planOf(() => read(expenseTotal, filter))).toContain(
    `COVERING INDEX ${index}`,
  );
});
