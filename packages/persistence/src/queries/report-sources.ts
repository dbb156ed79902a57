import { QUOTE_STATUSES } from "@panetally/contracts/billing/records";
import type { Period, ReportScope } from "@panetally/contracts/reports/periods";
import { invoices, IS_ISSUED_FOR_ZERO, quotes } from "@panetally/db/tables/billing";
import { jobs } from "@panetally/db/tables/jobs";
import { creditNotes, payments } from "@panetally/db/tables/payments";
import { and, inArray, ne, sql, type SQL } from "drizzle-orm";

import { IS_ISSUED } from "./conditions";
import { inPeriod } from "./fragments";

// A report sums these subqueries, and a figure's list and the export read their rows, so all three agree.

const selectPayments = (period: Period): SQL => sql`
  select kind, id, invoice_id, seq, paid_at as day, revenue as gross, tax, "groups"
  from ${payments} where ${inPeriod(payments.paidAt, period)}`;

const selectInvoices = (period: Period, condition: SQL): SQL => sql`
  select 'invoice' as kind, id, id as invoice_id, seq, issue_date as day, total as gross, total - taxable as tax, "groups"
  from ${invoices} where ${condition} and ${inPeriod(invoices.issueDate, period)}`;

const selectCreditNotes = (period: Period): SQL => sql`
  select 'creditNote' as kind, id, invoice_id, seq, issue_date as day, -amount as gross, -tax as tax, "groups"
  from ${creditNotes} where not is_void and ${inPeriod(creditNotes.issueDate, period)}`;

/** Each row's `gross` includes its `tax`. A credit note's `groups` are positive, unlike those two. */
export const selectSales = (scope: ReportScope): SQL =>
  scope.basis === "payment"
    ? sql`(${selectPayments(scope)} union all ${selectInvoices(scope, IS_ISSUED_FOR_ZERO)})`
    : sql`(${selectInvoices(scope, IS_ISSUED)} union all ${selectCreditNotes(scope)})`;

export const selectJobProfits = (period: Period): SQL => sql`(
  select id, seq, type, completed_day as day, profit
  from ${jobs} where ${inPeriod(jobs.completedDay, period)})`;

export const IS_COUNTED_JOB: SQL = ne(jobs.status, "cancelled");

export const matchCountedJobs = (period: Period): SQL | undefined =>
  and(IS_COUNTED_JOB, inPeriod(jobs.reportDay, period));

/** The quote of an agreed job is won, even if its answer was never recorded. */
export const selectQuoteResults = (period: Period): SQL => sql`(
  select id, job_id, seq, issue_date as day, total,
    iif(status in ('draft', 'sent') and (select is_agreed from ${jobs} where jobs.id = quotes.job_id), 'accepted', status) as result
  from ${quotes} where ${inArray(quotes.status, QUOTE_STATUSES)} and ${inPeriod(quotes.issueDate, period)})`;
