import { documentNumber, findFreeSequence, SERIES } from "@panetally/contracts/billing/numbering";
import { isRangeUsed, listUsedRanges } from "@panetally/contracts/billing/used-numbers";
import { PageOptionsInput, toPageOptions } from "@panetally/contracts/documents/page-options";
import {
  CurrencyInput,
  NumberingInput,
  PreferencesInput,
  TaxYearInput,
  TermsInput,
} from "@panetally/contracts/settings/inputs";
import type { Settings } from "@panetally/contracts/settings/records";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import {
  decode,
  failValidation,
  getRecordOrFail,
  service,
  transact,
  type Action,
  type Service,
} from "../action";
import { translateDraftDeposits } from "../billing/deposit-language";
import { convertAmounts } from "./convert-amounts";

/** Amounts keep their face value if `changes` has other decimals. */
export const amendSettings = (
  transaction: Transaction,
  changes: Partial<Settings>,
): Action<Settings> =>
  Effect.gen(function* () {
    const stored = yield* getRecordOrFail(transaction, "settings", SINGLETON_ID);
    const settings = { ...stored, ...changes };
    const [from, to] = [stored.currencyDecimals, settings.currencyDecimals];
    if (from !== to) yield* convertAmounts(transaction, { from, to });
    yield* transaction.save("settings", [settings]);
    yield* translateDraftDeposits(transaction, null, {
      from: stored.language,
      to: settings.language,
    });
    return settings;
  });

export const updatePreferences: Service<PreferencesInput, Settings> = (input) =>
  Effect.flatMap(decode(PreferencesInput, input), (changes) =>
    transact((transaction) => amendSettings(transaction, changes)),
  );

export const updatePageOptions: Service<PageOptionsInput, Settings> = service(
  PageOptionsInput,
  function* (input, transaction) {
    return yield* amendSettings(transaction, { pageOptions: toPageOptions(input) });
  },
);

export const updateTerms: Service<TermsInput, Settings> = service(
  TermsInput,
  function* (terms, transaction) {
    return yield* amendSettings(transaction, terms);
  },
);

export const updateCurrency: Service<CurrencyInput, Settings> = service(
  CurrencyInput,
  function* (currency, transaction) {
    return yield* amendSettings(transaction, currency);
  },
);

export const updateNumbering: Service<NumberingInput, Settings> = service(
  NumberingInput,
  function* (input, transaction) {
    const settings = yield* getRecordOrFail(transaction, "settings", SINGLETON_ID);
    const numbering = { ...settings, ...input };
    for (const { prefix, next } of Object.values(SERIES)) {
      const { maxNumberLength } = numbering;
      if (
        maxNumberLength !== null &&
        documentNumber(numbering[prefix], numbering[next]).length > maxNumberLength
      )
        return yield* failValidation({
          path: prefix,
          code: "numberTooLong",
          limit: maxNumberLength,
        });
      const range = { prefix: numbering[prefix], first: numbering[next], last: numbering[next] };
      if (isRangeUsed(settings, range)) {
        const limit = findFreeSequence(listUsedRanges(settings), range.prefix, range.first);
        return yield* failValidation({ path: next, code: "numberGiven", limit });
      }
    }
    return yield* amendSettings(transaction, input);
  },
);

export const updateTaxYear: Service<TaxYearInput, Settings> = service(
  TaxYearInput,
  function* (taxYear, transaction) {
    return yield* amendSettings(transaction, taxYear);
  },
);
