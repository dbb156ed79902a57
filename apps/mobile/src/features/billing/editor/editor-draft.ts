import type { EditorDraft } from "@panetally/contracts/billing/editor-draft";
import type { UnknownRecord } from "@panetally/contracts/field-types";
import { deleteEditorDraft, saveEditorDraft } from "@panetally/services/billing/editor-drafts";
import * as Equal from "effect/Equal";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { isChanged, type FormSnapshot } from "@/components/form/form-state";
import { useDatabase } from "@/hooks/use-database";
import type { Store } from "@/lib/store";

// Raise this when the editors' values change shape. A draft of another version is not restored.
const DRAFT_VERSION = 2;
const AUTOSAVE_DELAY_MS = 400;

export type DraftKey = Omit<EditorDraft, "valuesJson">;

/** `base` is what the editor had opened with. */
type StoredDraft = {
  readonly version: number;
  readonly base: UnknownRecord;
  readonly values: UnknownRecord;
};

export type RestoredDraft<Values> = {
  readonly values: Values;
  /** Whether a restored field has also changed in the stored records since. */
  readonly hasConflict: boolean;
};

/** Applies only the fields that the user had changed, so that the others keep any newer value of `initial`. */
export function restoreDraft<Values extends UnknownRecord>(
  draftJson: string | null,
  initial: Values,
): RestoredDraft<Values> | null {
  const draft: StoredDraft | null = JSON.parse(draftJson ?? "null");
  if (draft?.version !== DRAFT_VERSION) return null;
  const changes = Object.entries(draft.values).filter(
    ([name, value]) => !Equal.equals(value, draft.base[name]),
  );
  return {
    values: { ...initial, ...Object.fromEntries(changes) },
    hasConflict: changes.some(([name]) => !Equal.equals(initial[name], draft.base[name])),
  };
}

/** Stores the form's unsaved values, and deletes them once they are saved, reverted or discarded. */
export function useAutosave(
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
            valuesJson: JSON.stringify({ version: DRAFT_VERSION, base: state.get().clean, values }),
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
