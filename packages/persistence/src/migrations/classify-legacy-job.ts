import { sumOf, type Money } from "@panetally/contracts/numbers";

type LegacyInvoice = {
  readonly seq: number;
  readonly taxable: Money;
  readonly isDeposit: boolean;
  /** Version 1.0.0 wrote that line for the quote less every earlier invoice of the job. */
  readonly hasBalanceLine: boolean;
  /** How many of the quote's lines it repeats. */
  readonly quoteLineCount: number;
};

/** A job with a quote that is not declined. Its invoices are in the order of first saving. */
export type LegacyJob = {
  readonly id: string;
  readonly isCompleted: boolean;
  readonly quoteTaxable: Money;
  readonly quoteLineCount: number;
  readonly invoices: ReadonlyArray<LegacyInvoice>;
};

type Classification = {
  readonly finalSeq: number | null;
  /** The invoices that get `isQuoteShare`. */
  readonly shareSeqs: ReadonlyArray<number>;
  /** Whether the job gets `isNoCharge`. It can still take a final invoice. */
  readonly isClosed: boolean;
};

/** A shortfall of up to a quarter is taken for a discount, and a larger one for work not yet billed. */
const MIN_FINAL_RATIO = 0.75;
const MIN_CLOSED_RATIO = 0.5;

const sumTaxable = (invoices: ReadonlyArray<LegacyInvoice>): Money =>
  sumOf(invoices.map(({ taxable }) => taxable));

/** Those of `invoices` that bill the quote. The others are separate work. */
function listShares(
  invoices: ReadonlyArray<LegacyInvoice>,
  remainder: Money,
): ReadonlyArray<LegacyInvoice> {
  if (sumTaxable(invoices) === remainder) return invoices;
  const lastBalanceIndex = invoices.map(({ hasBalanceLine }) => hasBalanceLine).lastIndexOf(true);
  const shares = invoices.filter(
    (invoice, index) => index <= lastBalanceIndex || invoice.quoteLineCount > 0,
  );
  return shares.length > 0
    ? shares
    : invoices.filter(({ taxable }) => taxable === remainder).slice(0, 1);
}

/** Version 1.0.0 did not record which invoice settles a quote, so this infers it from lines and amounts. */
export function classifyLegacyJob(job: LegacyJob): Classification {
  const deposits = job.invoices.filter(({ isDeposit }) => isDeposit);
  const others = job.invoices.filter(({ isDeposit }) => !isDeposit);
  const remainder = job.quoteTaxable - sumTaxable(deposits);
  const shares = listShares(others, remainder);

  const isSettledBy = (invoices: ReadonlyArray<LegacyInvoice>): boolean => {
    const coversEveryLine =
      invoices.some(({ hasBalanceLine }) => hasBalanceLine) ||
      sumOf(invoices.map(({ quoteLineCount }) => quoteLineCount)) >= job.quoteLineCount;
    return sumTaxable(invoices) >= remainder * (coversEveryLine ? MIN_FINAL_RATIO : 1);
  };
  if (shares.length === 0 || !isSettledBy(shares)) {
    const isClosed =
      job.isCompleted && others.length > 0 && sumTaxable(others) > remainder * MIN_CLOSED_RATIO;
    return { finalSeq: null, shareSeqs: shares.map(({ seq }) => seq), isClosed };
  }

  // Once the whole quote is billed, a later invoice with one of its lines is an extra.
  const completingIndex = shares.findIndex(
    (_, index) => sumTaxable(shares.slice(0, index + 1)) >= remainder,
  );
  const seqs = (completingIndex < 0 ? shares : shares.slice(0, completingIndex + 1)).map(
    ({ seq }) => seq,
  );
  const isWholeQuote = deposits.length === 0 && seqs.length === 1;
  return { finalSeq: seqs.at(-1) ?? null, shareSeqs: isWholeQuote ? [] : seqs, isClosed: false };
}
