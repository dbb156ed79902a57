import type { Invoice, Quote } from "../billing/records";
import { exactly, sumOf, type Money } from "../numbers";
import { calculateInvoiceFigures } from "../payments/ledger";
import { getJobCost } from "./costs";
import { calculateJobPrice } from "./money";
import { isPaidUp, type InvoiceProgress } from "./next-step";
import type { Job } from "./records";

type MarginFacts = {
  readonly job: Job;
  readonly quote: Quote | null;
  readonly invoices: ReadonlyArray<Invoice & InvoiceProgress>;
  readonly expensesTotal: Money;
  readonly expensesTax: Money;
};

export type Margin = {
  readonly revenue: Money;
  readonly cost: Money;
  readonly expenses: Money;
  readonly margin: Money;
  readonly taxReceived: Money;
  readonly taxPaid: Money;
  /** `margin` − `taxReceived` + `taxPaid`. */
  readonly profit: Money;
  /** Until the job is paid or cancelled, a profit below zero is not yet a loss. */
  readonly isFinal: boolean;
  /** The profit once the job's price is paid. Null if the job is paid, is cancelled or has no price. */
  readonly expectedProfit: Money | null;
  /** Whether `expectedProfit` counts the openings' cost, because the recorded costs are lower. */
  readonly isOpeningsCostUsed: boolean;
};

/** All three are without tax. */
export const calculateProfit = (
  amounts: Readonly<Record<"revenue" | "cost" | "expenses", Money>>,
): Money => amounts.revenue - amounts.cost - amounts.expenses;

/** `openingsCost` is what the glass and the materials of the job's openings are expected to cost, without tax. */
export function calculateMargin(facts: MarginFacts, openingsCost: Money = 0): Margin {
  const { job, invoices, expensesTotal: expenses, expensesTax: taxPaid } = facts;
  const revenue = exactly(sumOf(invoices.map(({ paidAmount }) => paidAmount)));
  const taxReceived = sumOf(
    invoices.map((invoice) => calculateInvoiceFigures(invoice).taxReceived),
  );
  const cost = getJobCost(job);
  const totalCost = exactly(cost + expenses);
  const isCancelled = job.status === "cancelled";
  // The estimate of a cancelled job was probably never spent.
  const isFinal = isPaidUp(facts) || (isCancelled && job.actualCost !== null);
  const price = calculateJobPrice(facts);
  const netCost = totalCost - taxPaid;
  const isOpeningsCostUsed = job.status !== "completed" && openingsCost > netCost;
  const expectedCost = isOpeningsCostUsed ? openingsCost : netCost;

  return {
    revenue,
    cost,
    expenses,
    margin: revenue - totalCost,
    taxReceived,
    taxPaid,
    profit: calculateProfit({ revenue: revenue - taxReceived, cost, expenses: expenses - taxPaid }),
    isFinal,
    expectedProfit:
      isFinal || isCancelled || price.total === 0 ? null : price.taxable - expectedCost,
    isOpeningsCostUsed,
  };
}
