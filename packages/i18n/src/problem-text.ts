import type { ValidationIssue, IssueCode } from "@panetally/contracts/validation";

import type { Localizer } from "./localizer";
import type { TypedNumber } from "./typed-numbers";

/** A broken rule, or text that could not be read as one number. */
export type FieldProblem = Omit<ValidationIssue, "code"> & {
  readonly code: IssueCode | Extract<TypedNumber, { ok: false }>["problem"];
  readonly readings?: ReadonlyArray<number>;
};

export const describeProblem = (
  { code, limit = 0, readings }: FieldProblem,
  { t, format }: Localizer,
): string => {
  if (code === "tooPrecise" && limit === 0) return t("errors.field.notWhole");
  if (readings?.length === 1) return t("errors.field.unsure");
  if (code === "amountAtMost") return t("errors.field.atMost", { limit: format.money(limit) });
  return t(`errors.field.${code}`, { limit: format.count(limit) });
};
