import { copyBusiness } from "@panetally/contracts/billing/frozen-details";
import type { Letterhead } from "@panetally/contracts/documents/letterhead";
import { attempt } from "@panetally/contracts/errors";
import { LetterheadId } from "@panetally/contracts/ids";
import { LANGUAGES, type Language } from "@panetally/contracts/languages";
import type { Settings } from "@panetally/contracts/settings/records";
import { inferCurrencyCode } from "@panetally/i18n/currencies";
import { getLocale } from "@panetally/i18n/localizer";
import { getDecimalMark } from "@panetally/i18n/number-formats";
import { listPageLabels } from "@panetally/i18n/page-labels";
import { getRegionPaper } from "@panetally/i18n/regions";
import { issuedLanguages } from "@panetally/persistence/queries/letterheads";
import { Repository } from "@panetally/persistence/repository";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import * as Effect from "effect/Effect";

import { transact, type DeviceAction } from "../action";
import { createLetterheadContent } from "../documents/letterheads";

/** The labels that version 1.0.0 printed, where the catalogue or a regional overlay now has others. */
const VERSION_1_LABELS: Readonly<Partial<Record<Language, Readonly<Record<string, string>>>>> = {
  fr: {
    "document.quote": "Devis",
    "document.description": "Désignation",
    "document.unitPrice": "Prix unitaire HT",
    "document.amount": "Montant HT",
    "document.subtotal": "Sous-total HT",
    "document.taxable": "Net HT",
    "document.totalWithTax": "Total TTC",
  },
  hi: { "document.amountDue": "बकाया रकम", "document.taxable": "छूट के बाद" },
  ko: { "document.totalWithTax": "합계 금액" },
  zh: { "document.depositInvoice": "定金账单" },
};

function createVersion1Letterhead(settings: Settings, language: Language): Letterhead {
  const { region } = settings;
  const content = createLetterheadContent(settings, language);
  return {
    ...content,
    // It follows from the language, so that a database and its backup convert to equal records.
    id: LetterheadId.make(
      `00000000-0000-4000-8000-${String(LANGUAGES.indexOf(language) + 100).padStart(12, "0")}`,
    ),
    dateRegion: region,
    moneyDecimalMark: getDecimalMark(getLocale(language, region)),
    pageOptions: { ...content.pageOptions, isSignatureBoxShown: false },
    labels: listPageLabels(language, region, VERSION_1_LABELS[language]),
  };
}

/**
 * Earlier versions printed with the device's region of the moment, which no migration knows. This stores
 * `region`, and freezes each issued document as it prints with it.
 */
export const recordRegion = (
  database: SqliteDatabase,
  stored: Settings,
  region: string | null,
): DeviceAction<Settings> =>
  Effect.gen(function* () {
    const settings: Settings = {
      ...stored,
      region,
      countryStatus: "kept",
      currencyCode: inferCurrencyCode(stored.currencySymbol, region) ?? null,
      pageOptions: { ...stored.pageOptions, paper: getRegionPaper(region) },
    };
    const languages = (yield* attempt(() => database.read(issuedLanguages, null))).map(
      (language) => language ?? settings.language,
    );
    const letterheads = [...new Set(languages)].map((language) =>
      createVersion1Letterhead(settings, language),
    );
    const freezeDocuments = transact(
      Effect.fnUntraced(function* (transaction) {
        yield* transaction.save("letterhead", letterheads);
        const letterheadIds = Object.fromEntries(
          letterheads.map(({ language, id }) => [language, id]),
        );
        yield* database.freezeLegacyDocuments({
          letterheadIds,
          appLanguage: settings.language,
          business: copyBusiness(settings.business),
        });
        yield* transaction.save("settings", [settings]);
      }),
    );
    yield* Effect.provideService(freezeDocuments, Repository, database.repository);
    return settings;
  });
