import type { Day } from "@panetally/contracts/days";
import type { Money } from "@panetally/contracts/numbers";
import type { Payment } from "@panetally/contracts/payments/records";
import { getDuePeriod } from "@panetally/contracts/reports/debt-ages";
import type { FigureRef, ReportFigure } from "@panetally/contracts/reports/inputs";
import type { ReportScope } from "@panetally/contracts/reports/periods";
import type { TaxPart } from "@panetally/contracts/tax/records";
import { invoices, quotes } from "@panetally/db/tables/billing";
import { clients } from "@panetally/db/tables/clients";
import { expenseCategories, expenses } from "@panetally/db/tables/expenses";
import { jobs } from "@panetally/db/tables/jobs";
import { creditNotes, payments } from "@panetally/db/tables/payments";
import { and, ne, sql, type SQL } from "drizzle-orm";

import type { PagedQuery, Query } from "../query";
import { IS_OWED } from "./conditions";
import { exactSum, filterBy, inPeriod, onlyRow } from "./fragments";
import { TAX_NAME } from "./profit-report";
import {
  matchCountedJobs,
  selectJobProfits,
  selectQuoteResults,
  selectSales,
} from "./report-sources";
import { periodReport } from "./reports";
import { workReport } from "./work-report";

/** `today` gives a debt its age. */
export type FigureFilter = FigureRef & { readonly today: Day };

/** One record, with what it adds to a figure. */
export type FigureRow = {
  readonly id: string;
  readonly kind: Payment["kind"] | "invoice" | "creditNote" | "debt" | "expense" | "quote" | "job";
  /** The invoice, the expense or the job whose screen shows the record. */
  readonly ownerId: string;
  readonly day: Day;
  readonly amount: Money;
  /** A document's number, a job's title, or the stored name of an expense's category. */
  readonly title: string;
  /** The client, or an expense's supplier. */
  readonly party: string | null;
  readonly note: string | null;
};

// Every source has the columns `kind`, `id`, `owner_id`, `seq`, `day` and `amount`, in this order.

const selectSaleRows = (scope: ReportScope, amount: SQL): SQL =>
  sql`select kind, id, invoice_id as owner_id, seq, day, ${amount} as amount from ${selectSales(scope)} where ${amount} <> 0`;

const selectRateRows = (scope: ReportScope, { name, percent }: TaxPart): SQL => sql`
  select kind, sale.id, invoice_id as owner_id, seq, day,
    iif(kind = 'creditNote', -1, 1) * sum(tax_group.value -> 'taxes' ->> part.key) as amount
  from ${selectSales(scope)} as sale, json_each(sale."groups") as tax_group, json_each(tax_group.value, '$.parts') as part
  where coalesce(part.value ->> 'name', ${TAX_NAME}) is ${name} and part.value ->> 'percent' = ${percent}
  group by kind, sale.id`;

const selectExpenseRows = (filter: FigureFilter, amount: SQL): SQL => sql`
  select 'expense' as kind, id, id as owner_id, seq, date as day, ${amount} as amount
  from ${expenses} where ${and(inPeriod(expenses.date, filter), filterBy(expenses.categoryId, filter.categoryId), ne(amount, 0))}`;

const SOURCES: Readonly<Record<ReportFigure, (filter: FigureFilter) => SQL>> = {
  revenue: (filter) => sql`
    select kind, id, invoice_id as owner_id, seq, paid_at as day, revenue as amount
    from ${payments} where ${and(inPeriod(payments.paidAt, filter), filterBy(payments.clientId, filter.clientId))}`,
  spending: (filter) => selectExpenseRows(filter, sql`expenses.amount`),
  sales: (filter) => selectSaleRows(filter, sql`gross - tax`),
  expenses: (filter) => selectExpenseRows(filter, sql`expenses.amount - tax`),
  profit: (filter) =>
    sql`${SOURCES.sales(filter)} union all ${selectExpenseRows(filter, sql`tax - expenses.amount`)}`,
  taxCollected: (filter) =>
    filter.rate ? selectRateRows(filter, filter.rate) : selectSaleRows(filter, sql`tax`),
  taxPaid: (filter) => selectExpenseRows(filter, sql`tax`),
  taxDue: (filter) =>
    sql`${SOURCES.taxCollected(filter)} union all ${selectExpenseRows(filter, sql`-tax`)}`,
  owed: ({ age, clientId, today }) => sql`
    select 'debt' as kind, id, id as owner_id, seq, due_date as day, balance as amount
    from ${invoices} where ${and(IS_OWED, age && inPeriod(invoices.dueDate, getDuePeriod(age, today)), filterBy(invoices.clientId, clientId))}`,
  quotes: (filter) => sql`
    select 'quote' as kind, id, job_id as owner_id, seq, day, total as amount
    from ${selectQuoteResults(filter)} where ${filterBy(sql`result`, filter.status) ?? sql`true`}`,
  jobs: (filter) => sql`
    select 'job' as kind, id, id as owner_id, seq, report_day as day, 1 as amount
    from ${jobs} where ${and(matchCountedJobs(filter), filterBy(sql`+type`, filter.type))}`,
  jobProfit: (filter) => sql`
    select 'job' as kind, id, id as owner_id, seq, day, profit as amount
    from ${selectJobProfits(filter)} where ${filterBy(sql`+type`, filter.type) ?? sql`true`}`,
};

const FIGURE_ENTITIES = [...new Set([...periodReport.reads, ...workReport.reads])];

/** Latest first, except that debts are oldest first. */
export const figureRows: PagedQuery<FigureFilter, FigureRow> = {
  reads: FIGURE_ENTITIES,
  run: async (db, { limit, offset, ...filter }) => {
    const order =
      filter.figure === "owed"
        ? sql`entry.day, entry.seq`
        : sql`entry.day desc, entry.kind, entry.seq desc`;
    // A null key spares the seek in each table that cannot hold the row.
    const rows = await db.values<
      [string, FigureRow["kind"], string, Day, Money, string, string | null, string | null]
    >(sql`
      select entry.kind || entry.id, entry.kind, owner_id, day, entry.amount,
        coalesce(credit_note.number, invoice.number, quote.number, job.title, category.name),
        coalesce(client.name, expense.supplier), expense.note
      from (select * from (${SOURCES[filter.figure](filter)}) as entry order by ${order} limit ${limit} offset ${offset}) as entry
      left join ${creditNotes} as credit_note on credit_note.id = iif(entry.kind = 'creditNote', entry.id, null)
      left join ${quotes} as quote on quote.id = iif(entry.kind = 'quote', entry.id, null)
      left join ${invoices} as invoice on invoice.id = iif(entry.kind in ('quote', 'job', 'expense'), null, owner_id)
      left join ${jobs} as job on job.id = iif(entry.kind in ('quote', 'job'), owner_id, null)
      left join ${clients} as client on client.id = coalesce(invoice.client_id, job.client_id)
      left join ${expenses} as expense on expense.id = iif(entry.kind = 'expense', owner_id, null)
      left join ${expenseCategories} as category on category.id = expense.category_id
      order by ${order}`);
    return rows.map(([id, kind, ownerId, day, amount, title, party, note]) => ({
      id,
      kind,
      ownerId,
      day,
      amount,
      title,
      party,
      note,
    }));
  },
};

/** The sum of all of a figure's rows. For `jobs` it is their count. */
export const figureTotal: Query<FigureFilter, number> = {
  reads: FIGURE_ENTITIES,
  run: async (db, filter) =>
    (
      await onlyRow(
        db.select({ total: exactSum(sql`amount`) }).from(sql`(${SOURCES[filter.figure](filter)})`),
      )
    ).total,
};
