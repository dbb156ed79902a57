import { isUnlikelyDay, type Day } from "@panetally/contracts/days";
import type { Localizer } from "@panetally/i18n/localizer";

import { confirm, type Question } from "@/components/ui/dialog";

/** A question before a save. Each answer may set fields of the input. */
export type InputQuestion<Input = never> = Omit<Question, "alternative"> & {
  readonly changes?: Partial<Input>;
  readonly alternative?: { readonly label: string; readonly changes: Partial<Input> };
};

/** Asks each of `questions` in turn, and stops at the first that is dismissed. */
export function askQuestions<Input>(
  [question, ...remaining]: ReadonlyArray<InputQuestion<Input>>,
  input: Input,
  onAnswered: (input: Input) => void,
): void {
  if (question === undefined) return onAnswered(input);
  const { changes, alternative, ...dialog } = question;
  const askRemaining = (answer?: Partial<Input>) =>
    askQuestions(remaining, { ...input, ...answer }, onAnswered);
  confirm(
    {
      ...dialog,
      alternative: alternative && {
        label: alternative.label,
        onPress: () => askRemaining(alternative.changes),
      },
    },
    () => askRemaining(changes),
  );
}

/** Asks whether a value that is valid but unlikely should be saved. */
export const createSaveQuestion = (
  title: string,
  message: string,
  { t }: Localizer,
): InputQuestion => ({
  title,
  message,
  action: t("common.saveAnyway"),
  dismiss: t("common.keepEditing"),
});

/** For a payment, a refund or a credit note on `day`. */
export function listBeforeIssueQuestions(
  day: Day,
  issueDate: Day,
  localizer: Localizer,
): ReadonlyArray<InputQuestion> {
  if (day >= issueDate) return [];
  const { t, format } = localizer;
  const message = t("payments.beforeIssue", {
    date: format.day(day),
    issueDate: format.day(issueDate),
  });
  return [createSaveQuestion(t("common.checkDate"), message, localizer)];
}

export function listDayQuestions(
  day: Day,
  today: Day,
  localizer: Localizer,
): ReadonlyArray<InputQuestion> {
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
