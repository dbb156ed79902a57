import { expect, test } from "vitest";

import { agenda } from "../../src/queries/agenda";
import { clientDetail, clientList } from "../../src/queries/clients";
import { dashboardFigures } from "../../src/queries/dashboard";
import { invoiceDetail } from "../../src/queries/documents";
import { invoiceList, invoicesTotal } from "../../src/queries/invoices";
import { jobDetail } from "../../src/queries/job-detail";
import { jobList } from "../../src/queries/jobs";
import { lineSuggestions } from "../../src/queries/line-suggestions";
import { clientAccount } from "../../src/queries/payments";
import { quoteList } from "../../src/queries/quotes";
import { materialChoices } from "../../src/queries/stock";
import { visitsInPeriod } from "../../src/queries/visits";
import type { Query } from "../../src/query";
import { aClient, aJob, anInvoice, aQuote } from "../lib/builders";
import { queryable } from "../lib/queryable";

const TABLE_SCAN = /^SCAN (?!settings)\w+$|AUTOMATIC/m;
const SORT = /TEMP B-TREE/;

const { put, list, read, connection } = await queryable();
const { id: clientId } = await put("client", aClient());
const { id: jobId } = await put("job", aJob({ clientId }));
const { id: invoiceId } = await put("invoice", anInvoice({ clientId, jobId }));
await put("quote", aQuote({ jobId }));

const planOf = (query: Query<never, unknown>, args: object) =>
  connection.planOf(() =>
    read(query, { limit: 50, offset: 0, today: "2026-03-10", ...args } as never),
  );

test.each([
  ["clients_by_name", { search: "ana 555" }, clientList],
  ["invoices_by_age", { search: "ana" }, invoiceList],
  ["invoices_by_age", { search: "ana", status: "paid" }, invoiceList],
  ["invoices_by_status", { status: "paid" }, invoiceList],
  ["overpaid_invoices", { status: "toRefund" }, invoiceList],
  ["quotes_by_age", {}, quoteList],
  ["quotes_by_status", { status: "sent" }, quoteList],
  ["invoices_by_client", { clientId }, invoiceList],
] as const)("a page comes from %s with no sort: %j", async (index, args, query) => {
  const plan = await planOf(query, args);
  expect(plan).toMatch(new RegExp(`INDEX ${index}\\b`));
  expect(plan).not.toMatch(TABLE_SCAN);
  expect(plan).not.toMatch(SORT);
});

test.each([
  ["a client", { id: clientId }, clientDetail],
  ["a job", { id: jobId }, jobDetail],
  ["an invoice", { id: invoiceId }, invoiceDetail],
  ["a client's account", { clientId }, clientAccount],
  ["the total owed", { status: "unpaid" }, invoicesTotal],
  ["the day's work", {}, agenda],
  ["a week", { from: "2026-03-09", to: "2026-03-15" }, visitsInPeriod],
] as const)("reading %s only seeks", async (_what, args, query) => {
  const plan = await planOf(query, args);
  expect(plan).toMatch(/^SEARCH/);
  expect(plan).not.toMatch(/SCAN (?!settings|json_each)|AUTOMATIC/);
});

test.each([
  ["jobs_by_age", {}],
  ["jobs_by_age", { search: "ana" }],
  ["jobs_by_status", { status: "completed" }],
  ["jobs_by_type", { type: "door" }],
  ["jobs_by_type_and_status", { type: "door", status: "completed" }],
  ["jobs_by_client", { clientId }],
  ["jobs_by_stage", { stage: "paid" }],
  ["jobs_by_stage", { followUp: "notInvoiced" }],
] as const)("closed jobs come from %s with no sort: %j", async (index, args) => {
  const plan = await planOf(jobList, args);
  const closedPlan = /CO-ROUTINE \(subquery-\d+\)(.*?)SCAN \(subquery/s.exec(plan)![1];
  expect(closedPlan).toMatch(new RegExp(`INDEX ${index}\\b`));
  expect(closedPlan).not.toMatch(SORT);
});

test("the dashboard reads table rows only for pending jobs", async () => {
  const plan = await planOf(dashboardFigures, {});

  for (const slow of [
    TABLE_SCAN,
    SORT,
    /USING INDEX (?!jobs_by_schedule|jobs_by_stage|visits_by_job|sqlite_autoindex_quotes)/,
  ])
    expect(plan).not.toMatch(slow);
});

test("suggestions scan an index with no sort, so that they can stop early", async () => {
  const plan = await planOf(lineSuggestions, { search: "glass" });

  for (const slow of [TABLE_SCAN, SORT]) expect(plan).not.toMatch(slow);
});

test("the material picker reads only the latest usages, in one pass", async () => {
  const steps = (await planOf(materialChoices, {})).match(/.* material_usages .*/g);
  expect(steps).toEqual(["SCAN material_usages USING COVERING INDEX usages_by_age"]);
});

test("the unpaid list takes only the newest of each status", async () => {
  expect(await planOf(invoiceList, { status: "unpaid" })).toContain("INDEX invoices_by_status ");
});

test("late invoices are found without reading those that are not due", async () => {
  const late = { status: "sent", dueDate: { before: "2026-03-10" } } as const;
  const plan = await connection.planOf(() => list("invoice", late));
  expect(plan).toContain("invoices_by_due_date (status=? AND due_date<?)");
});
