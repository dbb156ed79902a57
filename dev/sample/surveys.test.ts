import { listPlannedPieces } from "@panetally/contracts/cutting/pieces";
import { calculateNeeds, listStockNeeds } from "@panetally/contracts/openings/needs";
import { isSurveyQuoted } from "@panetally/contracts/openings/quote-lines";
import { isOrderOutdated } from "@panetally/contracts/orders/outdated";
import {
  hasOutstandingItems,
  listOrderedPieces,
  toMaterialQuantity,
} from "@panetally/contracts/orders/progress";
import { expect, test } from "vitest";

import { sampleBusiness } from "./business";
import { nth } from "./chance";

const { lists } = sampleBusiness({ jobs: 200, years: 1, today: "2026-03-01" });
const products = lists.product;

const filterByJob = <Item extends { readonly jobId: string | null }>(
  items: ReadonlyArray<Item>,
  id: string | null,
) => items.filter(({ jobId }) => jobId === id);

test("each quote holds its job's openings as they are", () => {
  const outdatedQuotes = lists.quote.filter(
    ({ jobId, lines }) =>
      !isSurveyQuoted(lines, { openings: filterByJob(lists.opening, jobId), products }),
  );
  expect(outdatedQuotes).toEqual([]);
});

test("each order holds its job's openings as they are", () => {
  const outdatedOrders = lists.order.filter((order) =>
    isOrderOutdated(order, filterByJob(lists.opening, order.jobId), products),
  );
  expect(outdatedOrders).toEqual([]);
});

test("a completed job has nothing left to order or to take from stock", () => {
  for (const { id } of lists.job.filter(({ status }) => status === "completed")) {
    const needs = calculateNeeds({
      openings: filterByJob(lists.opening, id),
      products,
      materials: lists.material,
      usages: filterByJob(lists.materialUsage, id),
      orderedPieces: listOrderedPieces(filterByJob(lists.order, id)),
      plannedPieces: listPlannedPieces(filterByJob(lists.cutList, id)),
    });
    expect([...needs.piecesToOrder, ...listStockNeeds(needs)]).toEqual([]);
  }
});

test("only pending jobs wait for an order", () => {
  const waitingJobIds = lists.order.filter(hasOutstandingItems).map(({ jobId }) => jobId);
  const statuses = waitingJobIds.map((jobId) => lists.job.find(({ id }) => id === jobId)?.status);
  expect(statuses).toEqual(["pending", "pending"]);
});

test("each delivered stock item is a purchase with the order's number", () => {
  for (const delivery of lists.delivery) {
    const order = nth(
      lists.order.filter(({ id }) => id === delivery.orderId),
      0,
    );
    for (const { itemIndex, quantity, purchaseId } of delivery.stock) {
      const item = nth(order.stock, itemIndex);
      expect(lists.stockAdjustment.find(({ id }) => id === purchaseId)).toMatchObject({
        reason: "purchase",
        materialId: item.materialId,
        delta: toMaterialQuantity(item, quantity),
        note: order.number,
      });
    }
  }
});
