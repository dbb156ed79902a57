import type { FieldProblem } from "@panetally/i18n/problem-text";

import { createStore, type Store } from "@/lib/store";

export type FormSnapshot = {
  readonly values: unknown;
  /** The values as they were opened or last saved. */
  readonly clean: unknown;
  readonly validationIssues: ReadonlyArray<FieldProblem>;
  /** The problem whose field should come into view. */
  readonly sought: FieldProblem | null;
  readonly isSaving: boolean;
  /** Whether the user has chosen to leave without the changes. */
  readonly isDiscarded?: true;
};

/** One place in a form's values. Each field follows only its own, so a keystroke draws one field. */
export type Field<Value> = {
  readonly path: string;
  readonly state: Store<FormSnapshot>;
  readonly get: () => Value;
  set(value: Value): void;
  /** Marks the field if it has been changed and is bad. */
  readonly validate: () => void;
  at<Key extends keyof Value & (string | number)>(key: Key): Field<Value[Key]>;
};

type Tree = Readonly<Record<string, unknown>> | null | undefined;

const keysOf = (path: string): ReadonlyArray<string> => (path === "" ? [] : path.split("."));

export const valueAt = (values: unknown, path: string): unknown =>
  keysOf(path).reduce((node, key) => (node as Tree)?.[key], values);

function replaced(node: unknown, [key, ...rest]: ReadonlyArray<string>, value: unknown): unknown {
  if (key === undefined) return value;
  const copy = Array.isArray(node) ? [...node] : { ...(node as Tree) };
  return Object.assign(copy, { [key]: replaced((node as Tree)?.[key], rest, value) });
}

function same(left: unknown, right: unknown): boolean {
  if (left === right) return true;
  if (typeof left !== "object" || typeof right !== "object" || !left || !right) return false;
  const entries = Object.entries(left);
  return (
    entries.length === Object.keys(right).length &&
    entries.every(([key, value]) => same(value, (right as Tree)?.[key]))
  );
}

export const isChanged = ({ values, clean }: FormSnapshot): boolean => !same(values, clean);

/** The values are declared in the order of their fields, so the first found is the topmost. */
export function topmost(
  validationIssues: ReadonlyArray<FieldProblem>,
  node: unknown,
  prefix = "",
): FieldProblem | undefined {
  if (typeof node !== "object" || node === null) return undefined;
  for (const [key, child] of Object.entries(node)) {
    const path = prefix + key;
    const found =
      validationIssues.find((problem) => problem.path === path) ??
      topmost(validationIssues, child, `${path}.`);
    if (found) return found;
  }
  return undefined;
}

export function createFields<Values>(
  initial: Values,
  listIssues: (values: Values) => ReadonlyArray<FieldProblem>,
): Field<Values> {
  const state = createStore<FormSnapshot>({
    values: initial,
    clean: initial,
    validationIssues: [],
    sought: null,
    isSaving: false,
  });
  const fields = new Map<string, unknown>();

  function set(path: string, value: unknown): void {
    const before = state.get();
    const values = replaced(before.values, keysOf(path), value) as Values;
    // A change can mend another field too, as a new issue date does a due date.
    const marked = new Set(
      before.validationIssues.map((problem) => problem.path).filter((at) => at !== path),
    );
    const validationIssues =
      marked.size === 0 ? [] : listIssues(values).filter((problem) => marked.has(problem.path));
    state.set({ ...before, values, validationIssues, sought: null });
  }

  function validate(path: string): void {
    const before = state.get();
    if (valueAt(before.values, path) === valueAt(before.clean, path)) return;
    const found = listIssues(before.values as Values).find((problem) => problem.path === path);
    if (found) state.set({ ...before, validationIssues: [...before.validationIssues, found] });
  }

  function fieldAt<Value>(path: string): Field<Value> {
    const field = (fields.get(path) as Field<Value> | undefined) ?? {
      path,
      state,
      get: () => valueAt(state.get().values, path) as Value,
      set: (value) => set(path, value),
      validate: () => validate(path),
      at: (key) => fieldAt(path === "" ? String(key) : `${path}.${key}`),
    };
    fields.set(path, field);
    return field;
  }

  return fieldAt("");
}
