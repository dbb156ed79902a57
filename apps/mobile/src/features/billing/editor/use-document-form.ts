import type { EditorDraft } from "@panetally/contracts/billing/editor-draft";
import type { DocumentInput } from "@panetally/contracts/billing/inputs";
import { calculateTotals } from "@panetally/contracts/billing/totals";
import type { Localizer } from "@panetally/i18n/localizer";
import type { Action } from "@panetally/services/action";
import {
  commitEditorDraft,
  deleteEditorDraft,
  saveEditorDraft,
} from "@panetally/services/billing/editor-drafts";
import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";

import { isChanged, type FormSnapshot } from "@/components/form/form-state";
import { createSaveQuestion, listDayQuestions } from "@/components/form/questions";
import { useForm, type Form, type FormOptions } from "@/components/form/use-form";
import type { Question } from "@/components/ui/dialog";
import {
  getDocumentFieldPath,
  type DocumentValues,
} from "@/features/billing/editor/document-values";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToday } from "@/hooks/use-today";
import type { Store } from "@/lib/store";

// Raise this when the editors' values change shape. A draft of another version is not restored.
const DRAFT_VERSION = 1;
const AUTOSAVE_DELAY_MS = 400;

type DraftKey = Omit<EditorDraft, "valuesJson">;

type DocumentFormOptions<Values, Input, Saved> = FormOptions<Values, Input, Saved> & {
  readonly save: (input: Input) => Action<Saved>;
  readonly draftKey: DraftKey;
  /** The stored draft for `draftKey`, if the app was closed with this editor open. */
  readonly draftJson: string | null;
};

export type DocumentForm<Values = DocumentValues, Saved = unknown> = Form<Values, Saved> & {
  /** Whether the form opened with the values of a stored draft. */
  readonly isRestored: boolean;
};

function parseDraft<Values>(draftJson: string | null): Values | undefined {
  const draft: { version: number; values: Values } | null = JSON.parse(draftJson ?? "null");
  return draft?.version === DRAFT_VERSION ? draft.values : undefined;
}

/** Stores the form's unsaved values, and deletes them once they are saved, reverted or discarded. */
function useAutosave(
  state: Store<FormSnapshot>,
  draftKey: DraftKey,
  hasStoredDraft: boolean,
): void {
  const { runAction } = useDatabase();
  const writeDraft = useEffectEvent((values: unknown) =>
    runAction(
      values === null
        ? deleteEditorDraft(draftKey)
        : saveEditorDraft({
            ...draftKey,
            valuesJson: JSON.stringify({ version: DRAFT_VERSION, values }),
          }),
    ),
  );
  useEffect(() => {
    let storedValues = hasStoredDraft ? state.get().values : null;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function flushDraft(): void {
      clearTimeout(timer);
      timer = undefined;
      const snapshot = state.get();
      const values = isChanged(snapshot) && !snapshot.isDiscarded ? snapshot.values : null;
      // A save deletes the draft, and a write that is queued behind it would bring the draft back.
      if (snapshot.isSaving || values === storedValues) return;
      storedValues = values;
      void writeDraft(values);
    }

    const unsubscribe = state.subscribe(() => {
      if (state.get().isDiscarded) flushDraft();
      else if (timer === undefined) timer = setTimeout(flushDraft, AUTOSAVE_DELAY_MS);
    });
    // Android stops timers in the background, which is also where it kills the app.
    const appStateSubscription = AppState.addEventListener("change", flushDraft);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      flushDraft();
    };
  }, [state, hasStoredDraft]);
}

function listDiscountQuestions(
  input: DocumentInput,
  localizer: Localizer,
): ReadonlyArray<Question> {
  const { t, format } = localizer;
  const { subtotal } = calculateTotals(input);
  if (input.discountType !== "fixed" || input.discountValue <= subtotal) return [];
  const message = t("billing.editor.excessDiscount", {
    discount: format.money(input.discountValue),
    subtotal: format.money(subtotal),
  });
  return [createSaveQuestion(t("common.checkAmount"), message, localizer)];
}

/** `useForm` for a quote or an invoice. Its unsaved values outlive the app being killed. */
export function useDocumentForm<Values extends DocumentValues, Input extends DocumentInput, Saved>({
  draftKey,
  draftJson,
  ...options
}: DocumentFormOptions<Values, Input, Saved>): DocumentForm<Values, Saved> {
  const localizer = useLocalizer();
  const today = useToday();
  const [restored] = useState(() => parseDraft<Values>(draftJson));
  const form = useForm<Values, Input, Saved>({
    ...options,
    restored,
    getFieldPath: getDocumentFieldPath,
    listQuestions: (input) => [
      ...listDiscountQuestions(input, localizer),
      ...(input.issueDate === options.initial.issueDate
        ? []
        : listDayQuestions(input.issueDate, today, localizer)),
    ],
    save: (input) => commitEditorDraft(draftKey.id, options.save(input)),
  });
  useAutosave(form.state, draftKey, draftJson !== null);
  return { ...form, isRestored: restored !== undefined };
}
