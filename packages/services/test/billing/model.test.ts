import { isActiveFinal, isIssued } from "@panetally/contracts/billing/invoice-status";
import { calculateNetTotals, calculateTotals } from "@panetally/contracts/billing/totals";
import { addDays } from "@panetally/contracts/days";
import type { Failure } from "@panetally/contracts/errors";
import { calculateBillingState } from "@panetally/contracts/jobs/billing-state";
import { calculateJobMoney } from "@panetally/contracts/jobs/money";
import { sumOf } from "@panetally/contracts/numbers";
import type { CreditNote } from "@panetally/contracts/payments/records";
import { createStatement, type ClientAccount } from "@panetally/contracts/payments/statement";
import { getYearPeriod } from "@panetally/contracts/reports/periods";
import { summarizeGroups } from "@panetally/contracts/tax/groups";
import { getTaxKey } from "@panetally/contracts/tax/rates";
import type { TaxGroup } from "@panetally/contracts/tax/records";
import { clientDetail } from "@panetally/persistence/queries/clients";
import { invoiceDetail } from "@panetally/persistence/queries/documents";
import { jobDetail, type JobDetail } from "@panetally/persistence/queries/job-detail";
import { jobList } from "@panetally/persistence/queries/jobs";
import { clientAccount } from "@panetally/persistence/queries/payments";
import { periodReport } from "@panetally/persistence/queries/reports";
import { expect, test } from "vitest";

import { chanceFrom } from "../../../../dev/sample/chance";
import { aJob } from "../../../persistence/test/lib/builders";
import { addClient, backUp, readUserData, restoreZips } from "../lib/backups";
import { MODEL_STEPS, type CashLog } from "../lib/billing-model";
import { startDevice, type TestDevice } from "../lib/device";

const SEED_COUNT = 30;
const STEPS_PER_SEED = 100;
const BACKUP_INTERVAL = 60;

const RULE_FAILURES = [
  "InvoiceLocked",
  "InvoiceTransitionError",
  "FinalInvoiceExistsError",
  "StaleDeductionsError",
  "DepositLimitError",
  "ExcessRefundError",
  "NoOpenInvoicesError",
];

/** The non-zero sums of the bases and of each part's tax. */
function sumByTax(added: ReadonlyArray<TaxGroup>, subtracted: ReadonlyArray<TaxGroup> = []) {
  const sums: Record<string, number> = {};
  for (const [groups, sign] of [
    [added, 1],
    [subtracted, -1],
  ] as const) {
    for (const { parts, base, taxes } of groups) {
      for (const [index, amount] of [base, ...taxes].entries()) {
        const key = `${getTaxKey(parts)} ${index}`;
        sums[key] = (sums[key] ?? 0) + sign * amount;
      }
    }
  }
  return Object.fromEntries(Object.entries(sums).filter(([, sum]) => sum !== 0));
}

/** `priceReductions` are the credit notes that the user made on a deposit after the final invoice was issued. */
function expectFullPriceBilled(
  { invoices }: JobDetail,
  creditNotes: ReadonlyArray<CreditNote>,
  priceReductions: Set<string>,
) {
  const [final, ...otherFinals] = invoices.filter(isActiveFinal);
  expect(otherFinals).toEqual([]);
  if (final === undefined) return false;
  const deposits = invoices.filter((invoice) => invoice.isDeposit && isIssued(invoice));
  const credits = creditNotes.filter(
    ({ invoiceId, isVoid }) => !isVoid && deposits.some(({ id }) => id === invoiceId),
  );
  const billedGroups = [...deposits, final].flatMap(
    (invoice) => calculateNetTotals(invoice).groups,
  );
  const creditedGroups = credits.flatMap(({ groups }) => groups);
  if (isIssued(final)) expect(calculateNetTotals(final).total).toBeGreaterThanOrEqual(0);
  if (credits.some(({ id }) => priceReductions.has(id))) {
    expect(
      summarizeGroups(billedGroups).total - summarizeGroups(creditedGroups).total,
    ).toBeLessThanOrEqual(calculateTotals(final).total);
    return false;
  }
  expect(sumByTax(billedGroups, creditedGroups)).toEqual(sumByTax(calculateTotals(final).groups));
  return deposits.length > 0;
}

async function expectAccountsToAgree(
  { database: { read } }: TestDevice,
  detail: JobDetail,
  account: ClientAccount,
  cash: CashLog,
) {
  const { months } = await read(periodReport, { ...getYearPeriod(2026), basis: "payment" });
  const monthlyRevenue = months.map(({ revenue }) => revenue);
  const sumMonth = (index: number) =>
    sumOf(
      cash.filter(({ day }) => Number(day.slice(5, 7)) === index + 1).map(({ amount }) => amount),
    );
  expect(monthlyRevenue).toEqual(monthlyRevenue.map((_, index) => sumMonth(index)));

  const { revenue, owed, toRefund } = (await read(clientDetail, detail.client))!;
  expect(revenue).toBe(sumOf(monthlyRevenue));
  expect(createStatement(account, "2026-04-01").closingBalance).toBe(owed - toRefund);
  expect(detail.job).toMatchObject(calculateBillingState(detail.job, detail));
  const jobRows = await read(jobList, { today: "2026-03-10", limit: 2, offset: 0 });
  const { stage, price } = jobRows.find(({ id }) => id === detail.job.id)!;
  expect(price).toBe(stage === "declined" ? detail.quote!.total : calculateJobMoney(detail).price);
  expect(stage === "toInvoice").toBe(detail.job.needsInvoice);
  for (const invoice of detail.invoices.filter(isIssued))
    expect(invoice.status === "paid").toBe(invoice.balance <= 0);
}

async function expectRoundTrip(device: TestDevice) {
  const expected = await readUserData(device);
  await restoreZips(device, (await backUp(device)).zip);
  expect(await readUserData(device)).toEqual(expected);
}

/** Adds to `counts` how often each step succeeded, and how often deposits were held against a final invoice. */
async function runModel(seed: number, counts: Record<string, number>) {
  const random = chanceFrom(seed * 7919);
  const device = await startDevice();
  const { id: clientId } = await addClient(device);
  const jobs = [aJob({ clientId }), aJob({ clientId })];
  await device.records.put("job", ...jobs);
  const cash: CashLog = [];
  const priceReductions = new Set<string>();

  for (let stepCount = 0; stepCount < STEPS_PER_SEED;) {
    const { read } = device.database;
    const today = addDays("2026-03-10", stepCount);
    device.setClock(`${today}T12:00`);
    const detail = (await read(jobDetail, random.pick(jobs)))!;
    const target =
      detail.invoices.length === 0 ? null : await read(invoiceDetail, random.pick(detail.invoices));
    const [name, createStep] = random.pick(Object.entries(MODEL_STEPS));
    const step = createStep({ random, today, detail, target });
    if (step === null) continue;
    try {
      const result = await device.run(step.action);
      if (name === "issueCreditNote" && target?.deductedBy)
        priceReductions.add((result as CreditNote).id);
    } catch (failure) {
      expect(RULE_FAILURES, `seed ${seed}, ${name}`).toContain((failure as Failure)._tag);
      continue;
    }
    cash.push(...(step.cash ?? []));
    counts[name] = (counts[name] ?? 0) + 1;

    const updated = (await read(jobDetail, detail.job))!;
    const account = await read(clientAccount, { clientId });
    if (expectFullPriceBilled(updated, account.creditNotes, priceReductions))
      counts.deductionCheck = (counts.deductionCheck ?? 0) + 1;
    await expectAccountsToAgree(device, updated, account, cash);
    if (++stepCount % BACKUP_INTERVAL === 0) await expectRoundTrip(device);
  }
}

test("the money adds up after each of 3,000 mixed steps", { timeout: 600_000 }, async () => {
  const counts: Record<string, number> = {};
  for (let seed = 1; seed <= SEED_COUNT; seed++) await runModel(seed, counts);
  for (const name of [...Object.keys(MODEL_STEPS), "deductionCheck"])
    expect(counts[name], name).toBeGreaterThan(10);
});
