import { isUnlikelyDay, type Day } from "@panetally/contracts/days";
import type { Localizer } from "@panetally/i18n/localizer";

import type { Question } from "@/components/ui/dialog";

/** Asks whether a value that is valid but unlikely should be saved. */
export const createSaveQuestion = (title: string, message: string, { t }: Localizer): Question => ({
  title,
  message,
  action: t("common.saveAnyway"),
  dismiss: t("common.keepEditing"),
});

export function listDayQuestions(
  day: Day,
  today: Day,
  localizer: Localizer,
): ReadonlyArray<Question> {
  if (!isUnlikelyDay(day, today)) return [];
  const { t, format } = localizer;
  return [
    createSaveQuestion(
      t("common.checkDate"),
      t("common.distantDate", { date: format.day(day) }),
      localizer,
    ),
  ];
}
