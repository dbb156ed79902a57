import type { JobId } from "@panetally/contracts/ids";
import type { Survey } from "@panetally/contracts/openings/quote-lines";
import type { Opening } from "@panetally/contracts/openings/records";
import type { Product } from "@panetally/contracts/products/records";
import type { Measure } from "@panetally/contracts/stock/records";
import { describeFailure } from "@panetally/i18n/failure-text";
import { fillSurveyProduct, setSurveyMeasure } from "@panetally/services/openings/openings";
import { rememberMeasure } from "@panetally/services/stock/remember-measure";
import * as Effect from "effect/Effect";

import { confirm } from "@/components/ui/dialog";
import { createBlankValues, toOpeningValues } from "@/features/survey/opening-values";
import type { OpeningEntry } from "@/features/survey/use-opening-entry";
import { useLocalizer } from "@/hooks/use-localizer";
import { useWrite } from "@/hooks/use-write";
import { toast } from "@/lib/toast-queue";

type SurveyActions = {
  /** Finishes the current row first. `onStarted` gets that row, or null if it was blank. */
  readonly startNewRow: (onStarted?: (finished: Opening | null) => void) => void;
  readonly editOpening: (opening: Opening) => void;
  readonly removeOpening: (opening: Opening) => void;
  readonly changeMeasure: (measure: Measure) => void;
  /** Asks whether the other openings that have no product take `product` too. */
  readonly offerProduct: (product: Product) => void;
  /** Calls `onStored` once the current row and all queued ones are in the database. */
  readonly storeRows: (onStored: (current: Opening | null) => void) => void;
};

export function useSurveyActions(
  jobId: JobId,
  { openings }: Survey,
  { form, queue, startRow, finishRow }: OpeningEntry,
): SurveyActions {
  const localizer = useLocalizer();
  const { t, format, numbers } = localizer;
  const write = useWrite();

  /** After an earlier row was edited, the new row still follows the last one. */
  function resetToNewRow(finished: Opening | null): void {
    const { measure } = form.get();
    const isEarlierRow = openings.slice(0, -1).some(({ id }) => id === form.get().id);
    const previous = isEarlierRow ? openings.at(-1) : (finished ?? form.get());
    startRow(createBlankValues(jobId, measure, previous), null);
  }

  const runAfterQueue = (run: () => void): void =>
    void queue.flush().then((isStored) => isStored && run());

  function changeMeasure(measure: Measure): void {
    const [example] = openings;
    if (measure === form.get().measure) return;
    if (example === undefined) {
      form.at("measure").set(measure);
      return write.run(rememberMeasure(measure));
    }
    const sides = [example.width, example.height];
    const question = {
      title: t("survey.measureTitle"),
      message: t("survey.measureMessage", {
        before: format.sides(sides, example.measure),
        after: format.sides(sides, measure),
      }),
      action: t("survey.changeMeasure"),
    };
    confirm(question, () =>
      runAfterQueue(() =>
        write.run(Effect.andThen(setSurveyMeasure({ jobId, measure }), rememberMeasure(measure)), {
          onDone: () => form.at("measure").set(measure),
          onFailure: (failure) =>
            toast(
              failure._tag === "InvalidInput"
                ? t("survey.impossibleMeasure")
                : describeFailure(failure, localizer),
              "danger",
            ),
        }),
      ),
    );
  }

  function offerProduct({ id: productId, name }: Product): void {
    const count = openings.filter(
      (opening) => opening.productId === null && opening.id !== form.get().id,
    ).length;
    if (count === 0) return;
    const question = {
      title: name,
      message: t("survey.fillProduct", { count }),
      action: t("survey.useForAll"),
      dismiss: t("survey.onlyThis"),
    };
    confirm(question, () =>
      runAfterQueue(() => write.run(fillSurveyProduct({ jobId, productId }))),
    );
  }

  return {
    startNewRow: (onStarted) =>
      finishRow((finished) => {
        resetToNewRow(finished);
        onStarted?.(finished);
      }),
    editOpening: (opening) => {
      if (opening.id !== form.get().id)
        finishRow(() => startRow(toOpeningValues(opening, numbers), opening));
    },
    removeOpening: ({ id }) => {
      queue.enqueue(id, null);
      void queue.flush();
      resetToNewRow(null);
    },
    changeMeasure,
    offerProduct,
    storeRows: (onStored) => finishRow((current) => runAfterQueue(() => onStored(current))),
  };
}
