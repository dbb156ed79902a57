import type { Problem, ProblemCode } from "@panetally/contracts/problems";

import type { Localizer } from "./localizer";
import type { TypedNumber } from "./typed-numbers";

/** A broken rule, or text that could not be read as one number. */
export type FieldProblem = Omit<Problem, "code"> & {
  readonly code: ProblemCode | Extract<TypedNumber, { ok: false }>["problem"];
  readonly readings?: ReadonlyArray<number>;
};

export const describeProblem = (
  { code, limit = 0 }: FieldProblem,
  { t, format }: Localizer,
): string =>
  code === "tooPrecise" && limit === 0
    ? t("errors.field.notWhole")
    : t(`errors.field.${code}`, { limit: format.count(limit) });
