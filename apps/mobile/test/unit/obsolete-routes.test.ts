import { expect, test } from "vitest";

import {
  findObsoleteRoutes,
  matchJobRoutes,
  matchQuoteRoutes,
  matchRecordRoutes,
  type RouteMatcher,
} from "@/lib/obsolete-routes";

const STACK = [
  { key: "tabs", name: "(tabs)" },
  { key: "tabs again", name: "(tabs)" },
  { key: "job", name: "jobs/[id]/index", params: { id: "j1" } },
  { key: "quote", name: "jobs/[id]/quote/index", params: { id: "j1" } },
  { key: "quote form", name: "jobs/[id]/quote/edit", params: { id: "j1" } },
  { key: "material", name: "inventory/[id]/index", params: { id: "m1" } },
  { key: "material form", name: "inventory/[id]/edit", params: { id: "m1" } },
  { key: "invoice form", name: "more/invoices/new", params: { jobId: "j1" } },
  { key: "other job", name: "jobs/[id]/index", params: { id: "j2" } },
  { key: "invoice", name: "more/invoices/[id]/index", params: { id: "i1" } },
  { key: "other job again", name: "jobs/[id]/index", params: { id: "j2" } },
];

const findObsoleteKeys = (matcher: RouteMatcher) =>
  findObsoleteRoutes(STACK, matcher).map(({ key }) => key);

test("a record's edit form is obsolete with the record", () => {
  expect(findObsoleteKeys(matchRecordRoutes("m1"))).toEqual(["material", "material form"]);
});

test("a job's quote and new invoice are obsolete with the job", () => {
  const expected = ["job", "quote", "quote form", "invoice form"];
  expect(findObsoleteKeys(matchJobRoutes("j1"))).toEqual(expected);
});

test("a job is not obsolete with its quote", () => {
  expect(findObsoleteKeys(matchQuoteRoutes("j1"))).toEqual(["quote", "quote form"]);
});

test("a route that would lie on a copy of itself is obsolete", () => {
  expect(findObsoleteKeys(matchRecordRoutes("i1"))).toEqual(["invoice", "other job again"]);
});
