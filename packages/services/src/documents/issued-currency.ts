import { calculateNetTotals } from "@panetally/contracts/billing/totals";
import type { Entity, Records } from "@panetally/contracts/entities";
import { assignPaymentGroups } from "@panetally/contracts/payments/ledger";
import { toCurrencyFields } from "@panetally/contracts/settings/currency";
import {
  createAmountConverter,
  type DecimalsChange,
} from "@panetally/contracts/settings/face-value";

import type { CreditNoteSources, DocumentSources, QuoteSources, ReceiptSources } from "./sources";

type MoneyRecords = Partial<
  Pick<
    QuoteSources & ReceiptSources & CreditNoteSources,
    "quote" | "invoice" | "payment" | "creditNote" | "ledger"
  >
>;

/** Null if an amount does not fit the decimals `change.to`. */
function rescaleRecords(records: MoneyRecords, change: DecimalsChange): MoneyRecords | null {
  let isExact = true;
  function rescale<Kind extends Entity>(entity: Kind, record: Records[Kind]): Records[Kind] {
    const converted = createAmountConverter(entity, change)(record);
    if (typeof converted !== "string") return converted;
    isExact = false;
    return record;
  }
  const { quote, invoice, payment, creditNote, ledger } = records;
  const rescaled: MoneyRecords = {
    ...(quote && { quote: rescale("quote", quote) }),
    ...(invoice && { invoice: rescale("invoice", invoice) }),
    ...(creditNote && { creditNote: rescale("creditNote", creditNote) }),
  };
  if (!payment || !ledger || !rescaled.invoice) return isExact ? rescaled : null;

  const payments = ledger.payments.map((entry) => rescale("payment", { ...entry, groups: [] }));
  // A payment's taxes are shares that are rounded to the minor unit, so they are calculated again.
  const paymentWithGroups = assignPaymentGroups(
    calculateNetTotals(rescaled.invoice),
    rescaled.invoice.creditedGroups,
    payments,
  ).find(({ id }) => id === payment.id);
  const creditNotes = ledger.creditNotes.map((entry) => rescale("creditNote", entry));
  return isExact
    ? {
        ...rescaled,
        payment: paymentWithGroups,
        ledger: { payments, creditNotes },
      }
    : null;
}

/**
 * Returns `sources` with the letterhead's currency in its settings, and its amounts in that currency's decimals.
 * If a later payment or edit needs today's decimals, they stay.
 */
export function toIssuedCurrency<
  Sources extends Pick<DocumentSources, "settings" | "letterhead"> & MoneyRecords,
>(sources: Sources): Sources {
  const { settings, letterhead } = sources;
  if (letterhead === null) return sources;
  const change = { from: settings.currencyDecimals, to: letterhead.currency.decimals };
  const rescaled = change.from === change.to ? {} : rescaleRecords(sources, change);
  const currency = {
    ...letterhead.currency,
    decimals: rescaled === null ? change.from : change.to,
  };
  return { ...sources, ...rescaled, settings: { ...settings, ...toCurrencyFields(currency) } };
}
