import type { FieldProblem } from "@panetally/i18n/problem-text";
import { useSyncExternalStore } from "react";

import { isChanged, type Field } from "@/components/form/form-state";

export type FieldPlace = Pick<Field<unknown>, "path" | "state">;

export const useValue = <Value>(field: Field<Value>): Value =>
  useSyncExternalStore(field.state.subscribe, field.get);

/** Draws again only when the picked primitive changes, such as a list's length. */
export const usePicked = <Value, Picked>(
  field: Field<Value>,
  pick: (value: Value) => Picked,
): Picked => useSyncExternalStore(field.state.subscribe, () => pick(field.get()));

export const useProblem = ({ path, state }: FieldPlace): FieldProblem | undefined =>
  useSyncExternalStore(state.subscribe, () =>
    state.get().validationIssues.find((problem) => problem.path === path),
  );

/** The problem that a refused save wants seen, when it is at or inside this field. */
export const useSought = ({ path, state }: FieldPlace): FieldProblem | null =>
  useSyncExternalStore(state.subscribe, () => {
    const { sought } = state.get();
    return sought !== null && `${sought.path}.`.startsWith(`${path}.`) ? sought : null;
  });

/** Whether the form has changes, or a save whose outcome is not known yet. */
export const useIsUnsaved = ({ state }: FieldPlace): boolean =>
  useSyncExternalStore(state.subscribe, () => state.get().isSaving || isChanged(state.get()));

export const testIdOf = ({ path }: FieldPlace): string =>
  `field-${path.slice(path.lastIndexOf(".") + 1)}`;
