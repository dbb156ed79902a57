import { isUnlikelySize, OpeningInput } from "@panetally/contracts/openings/inputs";
import type { Opening } from "@panetally/contracts/openings/records";
import { saveOpening } from "@panetally/services/openings/openings";
import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";

import { isChanged } from "@/components/form/form-state";
import { createSaveQuestion } from "@/components/form/questions";
import { useForm, type Form } from "@/components/form/use-form";
import { useLeaveGuard } from "@/components/form/use-leave-guard";
import { createOpeningQueue, type OpeningQueue } from "@/features/survey/opening-queue";
import {
  isBlankOpening,
  toOpeningInput,
  type OpeningValues,
} from "@/features/survey/opening-values";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { useStoreValue } from "@/hooks/use-store";

const AUTOSAVE_DELAY_MS = 300;

export type OpeningEntry = {
  readonly form: Form<OpeningValues, Opening, Opening>;
  readonly queue: OpeningQueue;
  /** Calls `onFinished` once the row is valid and queued, or with null if it is blank. An unlikely size is queried first. */
  readonly finishRow: (onFinished: (opening: Opening | null) => void) => void;
};

/** The row of the survey that is being typed. It is saved whenever it is valid and likely. */
export function useOpeningEntry(createInitial: () => OpeningValues): OpeningEntry {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { runAction } = useDatabase();
  const [initial] = useState(createInitial);
  const [queue] = useState(() =>
    createOpeningQueue(async (opening) => {
      const outcome = await runAction(saveOpening(opening));
      return outcome.ok ? null : outcome.failure;
    }),
  );
  const form = useForm<OpeningValues, Opening>({
    initial,
    schema: OpeningInput,
    toInput: toOpeningInput,
    listQuestions: (opening) => {
      if (!isUnlikelySize(opening)) return [];
      const size = format.sides([opening.width, opening.height], opening.measure);
      return [
        createSaveQuestion(t("survey.checkSize"), t("survey.unlikelySize", { size }), localizer),
      ];
    },
    save: null,
    onSaved: queue.enqueue,
  });
  const { state } = form;

  /** Returns whether it queued the row. */
  const queueChanges = useEffectEvent((): boolean => {
    const snapshot = state.get();
    if (!isChanged(snapshot)) return false;
    const opening = form.readInput();
    const isSavable = opening !== undefined && !isUnlikelySize(opening);
    if (isSavable) queue.enqueue(opening);
    if (isSavable || isBlankOpening(form.get())) state.set({ ...snapshot, clean: snapshot.values });
    return isSavable;
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = state.subscribe(() => {
      if (!queueChanges()) return;
      clearTimeout(timer);
      timer = setTimeout(queue.flush, AUTOSAVE_DELAY_MS);
    });
    // Android stops timers in the background, which is also where it kills the app.
    const appStateSubscription = AppState.addEventListener("change", queue.flush);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      clearTimeout(timer);
      void queue.flush();
    };
  }, [state, queue]);

  const { failure } = useStoreValue(queue.state);
  useLeaveGuard(form, { hasOtherChanges: failure !== null });

  const finishRow: OpeningEntry["finishRow"] = (onFinished) => {
    if (isBlankOpening(form.get())) return onFinished(null);
    const unchanged = isChanged(state.get()) ? undefined : form.readInput();
    if (unchanged !== undefined) {
      void queue.flush();
      return onFinished(unchanged);
    }
    form.submit((opening) => {
      queue.enqueue(opening);
      void queue.flush();
      // A form saves once, and this row may be edited further.
      form.reset(form.get());
      onFinished(opening);
    });
  };

  return { form, queue, finishRow };
}
