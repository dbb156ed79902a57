import type { Letterhead, LetterheadContent } from "@panetally/contracts/documents/letterhead";
import type { LetterheadId } from "@panetally/contracts/ids";
import type { Language } from "@panetally/contracts/languages";
import { getSettingsCurrency } from "@panetally/contracts/settings/currency";
import type { Settings } from "@panetally/contracts/settings/records";
import { listPageLabels } from "@panetally/i18n/page-labels";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";
import * as Equal from "effect/Equal";

import type { Action } from "../action";
import { newId } from "../environment";
import { createSettingsLocalizer } from "./sources";

/** How a page in `language` looks today. */
export function createLetterheadContent(settings: Settings, language: Language): LetterheadContent {
  const { region, branding, pageOptions } = settings;
  const { dateRegion, moneyDecimalMark } = createSettingsLocalizer(settings, language);
  return {
    language,
    region,
    dateRegion,
    moneyDecimalMark,
    currency: getSettingsCurrency(settings),
    branding,
    pageOptions: {
      ...pageOptions,
      titles: pageOptions.titles.filter((title) => title.language === language),
    },
    labels: listPageLabels(language, region),
  };
}

/** Returns the id of the stored letterhead with `content`, and adds one if there is none. */
export const storeLetterhead = (
  transaction: Transaction,
  content: LetterheadContent,
): Action<LetterheadId> =>
  Effect.gen(function* () {
    const candidates = yield* transaction.list("letterhead", { language: content.language });
    const stored = [...candidates]
      .reverse()
      .find((candidate) => Equal.equals(candidate, { ...content, id: candidate.id }));
    if (stored !== undefined) return stored.id;
    const id = yield* newId<LetterheadId>();
    yield* transaction.save("letterhead", [{ ...content, id }]);
    return id;
  });

export const findLetterhead = (
  transaction: Transaction,
  id: LetterheadId | null,
): Action<Letterhead | null> =>
  id === null
    ? Effect.succeed(null)
    : Effect.map(transaction.get("letterhead", id), (letterhead) => letterhead ?? null);
