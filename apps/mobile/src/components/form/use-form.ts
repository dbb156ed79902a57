import { InvalidInput, type Failure } from "@panetally/contracts/errors";
import type { Measure } from "@panetally/contracts/stock/records";
import { check, type InputSchema } from "@panetally/contracts/validation";
import type { Localizer } from "@panetally/i18n/localizer";
import type { FieldProblem } from "@panetally/i18n/problem-text";
import type { NumberKind } from "@panetally/i18n/typed-numbers";
import type { Action } from "@panetally/services/action";
import { useLayoutEffect, useState } from "react";

import { createFields, topmost, valueAt, type Field } from "@/components/form/form-state";
import { askQuestions, type InputQuestion } from "@/components/form/questions";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";
import { createStore } from "@/lib/store";

export type TypedKind = NumberKind | { readonly side: Measure };

/** The number typed at a dotted path: null when blank, and when unreadable, which marks the field. */
export type ReadNumber = (path: string, kind: TypedKind) => number | null;

type Questions<Input> = ReadonlyArray<InputQuestion<NoInfer<Input>>>;

export type FormOptions<Values, Input, Saved> = {
  /** What the fields hold at first, in their order on the screen. Numbers are text. */
  readonly initial: Values;
  /** Unsaved values to open with. They count as changes from `initial`. */
  readonly restored?: NoInfer<Values>;
  readonly schema: InputSchema<Input>;
  /** The field that shows an issue, where its path in the input is another. */
  readonly getFieldPath?: (inputPath: string) => string;
  /** Asked before a valid input is saved. */
  readonly listQuestions?: (
    input: NoInfer<Input>,
    values: NoInfer<Values>,
  ) => Questions<Input> | Promise<Questions<Input>>;
  readonly toInput: (values: Values, number: ReadNumber) => Record<keyof NoInfer<Input>, unknown>;
  /** Null for a form that hands its input on without storing anything. */
  readonly save: ((input: Input) => Action<Saved>) | null;
  readonly onSaved: (saved: NoInfer<Saved>, values: NoInfer<Values>) => void;
};

export type Form<Values, Saved = unknown, Input = unknown> = Field<Values> & {
  readonly pending: boolean;
  /** Why the last save failed, when no one field is at fault. */
  readonly failure: Failure | null;
  /** A form saves once. `instead` replaces `onSaved`, for a second button. */
  submit(instead?: (saved: Saved) => void): void;
  /** The input if the values are valid. It marks no field. */
  readInput(): Input | undefined;
  /** Starts again, for "Save and add another". */
  reset(values: Values): void;
};

type Reviewed<Input> = {
  readonly input?: Input;
  readonly validationIssues: ReadonlyArray<FieldProblem>;
};

function review<Values, Input>(
  values: Values,
  {
    schema,
    toInput,
    getFieldPath = (inputPath) => inputPath,
    numbers,
  }: Pick<FormOptions<Values, Input, unknown>, "schema" | "toInput" | "getFieldPath"> &
    Pick<Localizer, "numbers">,
): Reviewed<Input> {
  const unread: Array<FieldProblem> = [];
  const number: ReadNumber = (path, kind) => {
    const text = String(valueAt(values, path));
    const typed =
      typeof kind === "string" ? numbers.parse(text, kind) : numbers.parseSide(text, kind.side);
    if (typed.ok) return typed.value;
    const limit = numbers.decimals(typeof kind === "string" ? kind : "quantity");
    unread.push({ path, code: typed.problem, limit, readings: typed.readings });
    return null;
  };
  const checked = check(schema, toInput(values, number));
  if (!checked.ok) {
    const issues = checked.validationIssues.map((issue) => ({
      ...issue,
      path: getFieldPath(issue.path),
    }));
    return { validationIssues: [...unread, ...issues] };
  }
  return unread.length > 0
    ? { validationIssues: unread }
    : { input: checked.value, validationIssues: [] };
}

export function useForm<Values, Input, Saved = Input>({
  initial,
  restored,
  schema,
  toInput,
  getFieldPath,
  listQuestions,
  save,
  onSaved,
}: FormOptions<Values, Input, Saved>): Form<Values, Saved, Input> {
  const { numbers } = useLocalizer();
  const write = useWrite();
  const [failure, setFailure] = useState<Failure | null>(null);
  const [{ root, reviewer, closed }] = useState(() => {
    const latest = createStore({ schema, toInput, getFieldPath, numbers });
    const fields = createFields(initial, (values) => review(values, latest.get()).validationIssues);
    if (restored !== undefined) fields.set(restored);
    return { root: fields, reviewer: latest, closed: createStore(false) };
  });
  useLayoutEffect(() => reviewer.set({ schema, toInput, getFieldPath, numbers }));
  const { state } = root;

  const mark = (validationIssues: ReadonlyArray<FieldProblem>): void => {
    const sought = topmost(validationIssues, root.get()) ?? null;
    state.set({ ...state.get(), validationIssues, sought });
    if (sought === null) setFailure(new InvalidInput({ validationIssues: [] }));
  };

  return {
    ...root,
    pending: write.pending,
    failure,
    submit: (instead) => {
      // The screen stays tappable while it slides away after a save.
      if (closed.get()) return;
      setFailure(null);
      const { input, validationIssues } = review(root.get(), reviewer.get());
      if (input === undefined) return mark(validationIssues);
      const finish = (saved: Saved): void => {
        closed.set(true);
        state.set({ ...state.get(), clean: root.get(), isSaving: false });
        (instead ?? onSaved)(saved, root.get());
      };
      const saveInput = (answeredInput: Input): void => {
        // A second tap can have been waiting for its questions while the first one saved.
        if (closed.get()) return;
        if (save === null) return finish(answeredInput as unknown as Saved);
        state.set({ ...state.get(), isSaving: true });
        write.run(save(answeredInput), {
          onDone: finish,
          onFailure: (reason) => {
            state.set({ ...state.get(), isSaving: false });
            if (reason._tag === "InvalidInput") mark(reason.validationIssues);
            else setFailure(reason);
          },
        });
      };
      const questions = listQuestions?.(input, root.get()) ?? [];
      if (questions instanceof Promise)
        void questions.then((loaded) => askQuestions(loaded, input, saveInput));
      else askQuestions(questions, input, saveInput);
    },
    readInput: () => review(root.get(), reviewer.get()).input,
    reset: (values) => {
      closed.set(false);
      setFailure(null);
      state.set({ values, clean: values, validationIssues: [], sought: null, isSaving: false });
    },
  };
}
