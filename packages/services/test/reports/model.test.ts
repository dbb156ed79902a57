import { isIssued } from "@panetally/contracts/billing/invoice-status";
import { addDays } from "@panetally/contracts/days";
import { calculateMargin } from "@panetally/contracts/jobs/margin";
import { JOB_TYPES } from "@panetally/contracts/jobs/records";
import { sumOf } from "@panetally/contracts/numbers";
import { calculateBalance } from "@panetally/contracts/payments/ledger";
import type { FigureRef } from "@panetally/contracts/reports/inputs";
import { REPORT_BASES, shiftPeriod } from "@panetally/contracts/reports/periods";
import { debtReport } from "@panetally/persistence/queries/debts";
import { invoiceDetail } from "@panetally/persistence/queries/documents";
import {
  figureRows,
  figureTotal,
  type FigureFilter,
} from "@panetally/persistence/queries/figure-rows";
import { jobDetail } from "@panetally/persistence/queries/job-detail";
import { profitReport } from "@panetally/persistence/queries/profit-report";
import type { PeriodReport } from "@panetally/persistence/queries/reports";
import type { WorkReport } from "@panetally/persistence/queries/work-report";
import { aClient, aJob, anExpense } from "@panetally/persistence/test/builders";
import { describe, expect, test } from "vitest";

import { chanceFrom } from "../../../../dev/sample/chance";
import { MODEL_STEPS } from "../lib/billing-model";
import { sqliteBooks } from "../lib/books";
import { readCsvFiles, readSheets, runExport, sumColumn, YEAR_2026 } from "../lib/exports";
import { payAmount, refundAmount } from "../lib/payments";
import { readFullReport } from "../lib/reports";

const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);
const DAY_COUNT = 150;
const FIRST_DAY = "2026-03-10";
const LAST_DAY = addDays(FIRST_DAY, DAY_COUNT);

/** One billing step a day, and an expense on some days. A step that the rules refuse is drawn again. */
async function generateHistory(seed: number) {
  const random = chanceFrom(seed);
  const database = await sqliteBooks();
  const { put, list, read, runAction, setClock } = database;
  const { id: clientId } = await put("client", aClient());
  const jobs = JOB_TYPES.slice(0, 5).map((type) =>
    aJob({ clientId, type, estimatedCost: random.between(0, 500_00) }),
  );
  await put("job", ...jobs);
  const categories = await list("expenseCategory");

  for (let today = FIRST_DAY; today < LAST_DAY;) {
    setClock(`${today}T12:00`);
    const detail = (await read(jobDetail, random.pick(jobs)))!;
    const target =
      detail.invoices.length === 0 ? null : await read(invoiceDetail, random.pick(detail.invoices));
    const step = random.pick(Object.values(MODEL_STEPS))({ random, today, detail, target });
    if (step === null || !(await runAction(step.action)).ok) continue;

    if (random.oneIn(4)) {
      const amount = random.between(1, 300_00);
      await put(
        "expense",
        anExpense({
          categoryId: random.pick(categories).id,
          jobId: random.oneIn(2) ? detail.job.id : null,
          date: today,
          amount,
          tax: random.pick([0, amount, Math.floor(amount / 6)]),
        }),
      );
    }
    today = addDays(today, 1);
  }
  return database;
}

/** The figures of `report` that have rows, each with what names it. */
const listFigures = (
  report: PeriodReport & WorkReport,
): ReadonlyArray<readonly [Partial<FigureRef>, number]> => [
  ...(["revenue", "spending", "taxCollected", "taxPaid", "taxDue"] as const).map(
    (figure) => [{ figure }, report[figure]] as const,
  ),
  ...(["sales", "expenses", "profit"] as const).map(
    (figure) => [{ figure }, report[figure].current] as const,
  ),
  ...report.categories.map(
    ({ id, current }) => [{ figure: "expenses", categoryId: id }, current] as const,
  ),
  ...report.taxRates.map(({ rate, tax }) => [{ figure: "taxCollected", rate }, tax] as const),
  ...report.quotesByStatus.map(
    ({ status, total }) => [{ figure: "quotes", status }, total] as const,
  ),
  ...report.jobsByType.map(({ type, count }) => [{ figure: "jobs", type }, count] as const),
  ...report.profitByType.map(
    ({ type, profit }) => [{ figure: "jobProfit", type }, profit] as const,
  ),
];

/** The non-zero sums, by figure. */
function sumFigures(...reports: (PeriodReport & WorkReport)[]) {
  const sums = new Map<string, number>();
  for (const [selector, amount] of reports.flatMap(listFigures)) {
    const key = JSON.stringify(selector);
    sums.set(key, (sums.get(key) ?? 0) + amount);
  }
  return new Map([...sums].filter(([, sum]) => sum !== 0));
}

describe.each(SEEDS)("a generated history, seed %i", async (seed) => {
  const database = await generateHistory(seed);
  const { read, list, run } = database;
  const random = chanceFrom(seed);
  const period = {
    from: addDays(FIRST_DAY, random.between(-10, 50)),
    to: addDays(LAST_DAY, -random.between(0, 40)),
  };
  const splitDay = addDays(FIRST_DAY, random.between(50, 100));

  describe.each(REPORT_BASES)("by %s", (basis) => {
    const scope = { ...period, basis };

    test("a period equals the sum of its parts", async () => {
      const parts = [
        await readFullReport(read, { ...scope, to: splitDay }),
        await readFullReport(read, { ...scope, from: addDays(splitDay, 1) }),
      ];
      expect(sumFigures(...parts)).toEqual(sumFigures(await readFullReport(read, scope)));
    });

    test("the comparison is the report of the period before", async () => {
      const previousReport = await readFullReport(read, { ...scope, ...shiftPeriod(scope, -1) });
      expect((await readFullReport(read, scope)).profit.previous).toBe(
        previousReport.profit.current,
      );
    });

    test("each figure is the sum of the rows that it opens", async () => {
      const { ages } = await read(debtReport, { today: LAST_DAY });
      const figures = [
        ...listFigures(await readFullReport(read, scope)),
        ...ages.map(({ age, amount }) => [{ figure: "owed", age }, amount] as const),
      ];
      for (const [selector, expected] of figures) {
        const filter = { ...scope, ...selector, today: LAST_DAY } as FigureFilter;
        const rows = await read(figureRows, { ...filter, limit: 1000, offset: 0 });
        expect(
          [sumOf(rows.map(({ amount }) => amount)), await read(figureTotal, filter)],
          JSON.stringify(selector),
        ).toEqual([expected, expected]);
      }
    });

    test("the export's columns sum to the report's figures", async () => {
      const report = await readFullReport(read, scope);
      const sheets = await readSheets((await runExport(database, { scope })).bytes);
      const sumSales = (heading: string) =>
        basis === "payment"
          ? sumColumn(sheets.Payments, heading)
          : sumColumn(sheets.Invoices, heading) + sumColumn(sheets["Credit notes"], heading);
      expect(report).toMatchObject({
        sales: { current: sumSales("Net") },
        taxCollected: sumSales("Tax"),
        revenue: sumColumn(sheets.Payments, "Total"),
        expenses: { current: sumColumn(sheets.Expenses, "Net") },
        taxPaid: sumColumn(sheets.Expenses, "Tax"),
        spending: sumColumn(sheets.Expenses, "Total"),
        taxDue:
          sumColumn(sheets["Tax summary"], "Tax collected") -
          sumColumn(sheets["Tax summary"], "Tax paid"),
      });
    });
  });

  test("each invoice's exported lines sum to it", async () => {
    const files = readCsvFiles((await runExport(database, { format: "csv" })).bytes);
    expect(files["invoices.csv"]).not.toEqual([]);
    for (const invoice of files["invoices.csv"]!) {
      const lines = files["invoice-lines.csv"]!.filter((line) => line.Invoice === invoice.Number);
      for (const heading of ["Net", "Tax", "Total"])
        expect(sumColumn(lines, heading)).toBe(sumColumn([invoice], heading));
    }
  });

  test("profit by type is the profit that each completed job shows", async () => {
    const details = await Promise.all(
      (await list("job", { status: "completed" })).map((job) => read(jobDetail, job)),
    );
    const { profitByType } = await readFullReport(read, YEAR_2026);
    expect(new Map(profitByType.map(({ type, profit }) => [type, profit]))).toEqual(
      new Map(details.map((detail) => [detail!.job.type, calculateMargin(detail!).profit])),
    );
  });

  test("both bases agree over all time once every balance is 0", async () => {
    for (const invoice of (await list("invoice")).filter(isIssued)) {
      const balance = calculateBalance(invoice);
      if (balance !== 0)
        await run((balance > 0 ? payAmount : refundAmount)(invoice, Math.abs(balance), splitDay));
    }
    expect(await read(profitReport, YEAR_2026)).toEqual(
      await read(profitReport, { ...YEAR_2026, basis: "issue" }),
    );
  });
});
