import { LANGUAGES, type Language } from "@panetally/contracts/languages";
import { LANGUAGE_NAMES } from "@panetally/i18n/device-locale";

import type { Choice } from "@/components/ui/choice-sheet";

export const LANGUAGE_CHOICES: ReadonlyArray<Choice<Language>> = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));
