import { createStockItem } from "@panetally/contracts/orders/items";
import * as Effect from "effect/Effect";
import { expect, test } from "vitest";

import { expenseDetail } from "../../src/queries/expenses";
import { orderDetail } from "../../src/queries/order-detail";
import { orderProposal } from "../../src/queries/order-proposal";
import { jobOrders, orderList } from "../../src/queries/orders";
import { reorderList } from "../../src/queries/stock";
import { materialOutlook } from "../../src/queries/stock-outlook";
import type { Query } from "../../src/query";
import {
  aCategory,
  aClient,
  aJob,
  aMaterial,
  anExpense,
  anOpening,
  anOrder,
  aProduct,
} from "../lib/builders";
import { queryable } from "../lib/queryable";

const { put, read, connection, repository } = await queryable();
const client = await put("client", aClient());
const { id: jobId } = await put("job", aJob({ clientId: client.id, status: "inProgress" }));
const material = await put("material", aMaterial({ quantity: 0 }));
const recipe = [{ name: null, materialId: material.id, count: 1000, lengths: [] }];
const product = await put("product", aProduct({ recipe }));
await put("opening", anOpening({ jobId, productId: product.id }));
const order = await put(
  "order",
  anOrder({ number: "PO-0001", jobId, stock: [createStockItem(material, 500)] }),
);
const category = await put("expenseCategory", aCategory());
const expense = await put("expense", anExpense({ categoryId: category.id }));

const getPlan = (query: Query<never, unknown>, args: object) =>
  connection.planOf(() =>
    read(query, { limit: 50, offset: 0, today: "2026-03-10", ...args } as never),
  );

test.each([
  ["an order", orderDetail, order],
  ["a job's orders", jobOrders, { jobId }],
  ["what a job has to order", orderProposal, { jobId }],
  ["the late orders", orderList, { filter: "late" }],
  ["an expense's order", expenseDetail, expense],
] as const)("reading %s only seeks", async (_name, query, args) => {
  expect(await getPlan(query, args)).not.toMatch(
    /SCAN (?!settings|device_state|json_each|cut_plans USING INDEX cut_plans_unfinished)|AUTOMATIC/,
  );
});

test("finding a material's orders scans only their index", async () => {
  const plan = await connection.planOf(() =>
    Effect.runPromise(repository.transact((records) => records.listOrdersOfMaterial(material.id))),
  );
  expect(plan.match(/SCAN .*/g)).toEqual([
    "SCAN orders USING COVERING INDEX orders_with_materials",
  ]);
});

test("the list of orders needs no sort", async () => {
  expect(await getPlan(orderList, {})).not.toMatch(/TEMP B-TREE/);
});

test.each([
  ["a material's outlook", materialOutlook],
  ["the reorder list", reorderList],
] as const)("%s reaches openings and usages only through the open jobs", async (_name, query) => {
  const plan = await getPlan(query, material);
  expect(plan).toMatch(/SEARCH jobs USING .*\(status=\?\)/);
  expect(plan).toMatch(/SEARCH openings USING INDEX openings_by_job/);
  expect(plan).not.toMatch(
    /SCAN (jobs|openings|material_usages|stock_adjustments|quotes)|SCAN orders$/m,
  );
});
