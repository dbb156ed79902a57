import { findFreeSequence, SERIES } from "@panetally/contracts/billing/numbering";
import { isRangeUsed, listUsedRanges } from "@panetally/contracts/billing/used-numbers";
import {
  BusinessInput,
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
import { convertAmounts } from "./convert-amounts";

const amend = (transaction: Transaction, changes: Partial<Settings>): Action<Settings> =>
  Effect.gen(function* () {
    const settings = {
      ...(yield* getRecordOrFail(transaction, "settings", SINGLETON_ID)),
      ...changes,
    };
    yield* transaction.save("settings", [settings]);
    return settings;
  });

export const updatePreferences: Service<PreferencesInput, Settings> = (input) =>
  Effect.flatMap(decode(PreferencesInput, input), (changes) =>
    transact((transaction) => amend(transaction, changes)),
  );

export const updateBusiness: Service<BusinessInput, Settings> = service(
  BusinessInput,
  function* (business, transaction) {
    return yield* amend(transaction, { business });
  },
);

export const updateTerms: Service<TermsInput, Settings> = service(
  TermsInput,
  function* (terms, transaction) {
    return yield* amend(transaction, terms);
  },
);

export const updateCurrency: Service<CurrencyInput, Settings> = service(
  CurrencyInput,
  function* (currency, transaction) {
    const { currencyDecimals: from } = yield* getRecordOrFail(
      transaction,
      "settings",
      SINGLETON_ID,
    );
    const to = currency.currencyDecimals;
    if (from !== to) yield* convertAmounts(transaction, { from, to });
    return yield* amend(transaction, currency);
  },
);

export const updateNumbering: Service<NumberingInput, Settings> = service(
  NumberingInput,
  function* (numbering, transaction) {
    const settings = yield* getRecordOrFail(transaction, "settings", SINGLETON_ID);
    for (const { prefix, next } of Object.values(SERIES)) {
      const range = { prefix: numbering[prefix], first: numbering[next], last: numbering[next] };
      if (isRangeUsed(settings, range)) {
        const limit = findFreeSequence(listUsedRanges(settings), range.prefix, range.first);
        return yield* failValidation({ path: next, code: "numberGiven", limit });
      }
    }
    return yield* amend(transaction, numbering);
  },
);

export const updateTaxYear: Service<TaxYearInput, Settings> = service(
  TaxYearInput,
  function* (taxYear, transaction) {
    return yield* amend(transaction, taxYear);
  },
);
