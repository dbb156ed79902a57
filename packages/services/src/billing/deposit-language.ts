import { calculateDepositPercent } from "@panetally/contracts/billing/deposits";
import type { Invoice, Quote } from "@panetally/contracts/billing/records";
import { calculateTotals } from "@panetally/contracts/billing/totals";
import type { ClientId } from "@panetally/contracts/ids";
import type { Language } from "@panetally/contracts/languages";
import type { Percent } from "@panetally/contracts/numbers";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, type Action } from "../action";
import { describeDeposit } from "../documents/deposit-lines";
import { createSettingsLocalizer } from "../documents/sources";
import { findQuote } from "./invoice-context";

type LanguageChange = { readonly from: Language; readonly to: Language };

// A deposit keeps its amount and not its percent, which was typed with up to three decimals.
const PERCENT_STEPS = [1000, 100, 10, 1];

/** Null stands for a deposit that was asked for as an amount. */
function listPossiblePercents(quote: Quote, deposit: Invoice): ReadonlyArray<Percent | null> {
  if (calculateTotals(quote).total === 0) return [null];
  const share = calculateDepositPercent(quote, calculateTotals(deposit).total);
  return [null, ...PERCENT_STEPS.map((step) => Math.round(share / step) * step)];
}

/** Rewrites the lines that the app wrote on the deposit `invoice`. A line that the user has edited stays. */
export const translateDeposit = (
  transaction: Transaction,
  invoice: Invoice,
  { from, to }: LanguageChange,
): Action<Invoice> =>
  Effect.gen(function* () {
    if (from === to || !invoice.isDeposit || invoice.jobId === null) return invoice;
    const quote = yield* findQuote(transaction, invoice.jobId);
    if (quote === null) return invoice;
    const settings = yield* getRecordOrFail(transaction, "settings", SINGLETON_ID);
    const revisions = yield* transaction.list("quoteRevision", { quoteId: quote.id });
    const translations = new Map(
      [quote, ...revisions.map(({ content }) => ({ ...quote, ...content }))].flatMap((revision) =>
        listPossiblePercents(revision, invoice).map(
          (percent) =>
            [
              describeDeposit(revision, percent, createSettingsLocalizer(settings, from)),
              describeDeposit(revision, percent, createSettingsLocalizer(settings, to)),
            ] as const,
        ),
      ),
    );
    return {
      ...invoice,
      lines: invoice.lines.map((line) => ({
        ...line,
        description: translations.get(line.description) ?? line.description,
      })),
    };
  });

/** For the client `clientId` or, with null, for every client who follows the app's language. */
export const translateDraftDeposits = (
  transaction: Transaction,
  clientId: ClientId | null,
  change: LanguageChange,
): Action =>
  Effect.gen(function* () {
    if (change.from === change.to) return;
    const drafts = yield* transaction.list("invoice", {
      status: "draft",
      isDeposit: true,
      ...(clientId && { clientId }),
    });
    for (const draft of drafts) {
      const { documentLanguage } = yield* getRecordOrFail(transaction, "client", draft.clientId);
      if (clientId !== null || documentLanguage === null)
        yield* transaction.save("invoice", [yield* translateDeposit(transaction, draft, change)]);
    }
  });
