import { isUnlikelySize, OpeningInput } from "@panetally/contracts/openings/inputs";
import type { Opening } from "@panetally/contracts/openings/records";
import { deleteOpening, saveOpening } from "@panetally/services/openings/openings";
import { useEffect, useEffectEvent, useRef, useState } from "react";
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
  /** `stored` is null for a new row. */
  readonly startRow: (values: OpeningValues, stored: Opening | null) => void;
  /** Call when the user leaves a cell. */
  readonly finishCell: () => void;
  /** Calls `onFinished` once the row is valid and queued, or with null if it is blank. An unlikely size is queried first. */
  readonly finishRow: (onFinished: (opening: Opening | null) => void) => void;
};

type RowVersions = {
  /** The row when a cell or the row was last finished. Null for a new row before that. */
  readonly finished: Opening | null;
  /** A later version that was saved while a cell was being typed. */
  readonly interim: Opening | null;
};

/** A size that the user has confirmed is not queried again. */
const hasSameSize = (opening: Opening, other: Opening | null): boolean =>
  opening.width === other?.width && opening.height === other.height;

/**
 * The row of the survey that is being typed. It is saved whenever it is valid and likely. Otherwise it goes
 * back to its last finished version: erasing 1142 passes through 114, which must not stay.
 */
export function useOpeningEntry(createInitial: () => OpeningValues): OpeningEntry {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { runAction } = useDatabase();
  const [initial] = useState(createInitial);
  const versions = useRef<RowVersions>({ finished: null, interim: null });
  const [queue] = useState(() =>
    createOpeningQueue(async (id, opening) => {
      const outcome = await runAction(
        opening === null ? deleteOpening({ id }) : saveOpening(opening),
      );
      return outcome.ok ? null : outcome.failure;
    }),
  );
  const form = useForm<OpeningValues, Opening>({
    initial,
    schema: OpeningInput,
    toInput: toOpeningInput,
    listQuestions: (opening) => {
      if (!isUnlikelySize(opening) || hasSameSize(opening, versions.current.finished)) return [];
      const size = format.sides([opening.width, opening.height], opening.measure);
      return [
        createSaveQuestion(t("survey.checkSize"), t("survey.unlikelySize", { size }), localizer),
      ];
    },
    save: null,
    onSaved: (opening) => queue.enqueue(opening.id, opening),
  });
  const { state } = form;

  /** Returns whether it queued a write. */
  const queueChanges = useEffectEvent((): boolean => {
    const snapshot = state.get();
    const values = form.get();
    const { finished, interim } = versions.current;
    if (!isChanged(snapshot)) return false;

    const opening = form.readInput();
    const isSavable =
      opening !== undefined && (!isUnlikelySize(opening) || hasSameSize(opening, finished));
    versions.current = { finished, interim: isSavable ? opening : null };
    if (isSavable) queue.enqueue(values.id, opening);
    else if (interim !== null)
      queue.enqueue(values.id, finished && { ...finished, measure: values.measure });
    // Leaving asks about a row only while `clean` differs from it.
    const clean = isSavable || isBlankOpening(values) ? values : null;
    if (clean !== snapshot.clean) state.set({ ...snapshot, clean });
    return isSavable || interim !== null;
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

  const startRow: OpeningEntry["startRow"] = (values, stored) => {
    versions.current = { finished: stored, interim: null };
    form.reset(values);
  };

  const finishCell = (): void => {
    const { finished, interim } = versions.current;
    versions.current = { finished: interim ?? finished, interim: null };
  };

  const finishRow: OpeningEntry["finishRow"] = (onFinished) => {
    const finishWith = (opening: Opening | null): void => {
      void queue.flush();
      onFinished(opening);
    };
    if (isBlankOpening(form.get())) return finishWith(null);
    if (!isChanged(state.get())) {
      finishCell();
      return finishWith(versions.current.finished);
    }
    form.submit((opening) => {
      queue.enqueue(opening.id, opening);
      // A form saves once, and this row may be edited further.
      startRow(form.get(), opening);
      finishWith(opening);
    });
  };

  return { form, queue, startRow, finishCell, finishRow };
}
