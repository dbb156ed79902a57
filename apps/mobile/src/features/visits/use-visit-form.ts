import type { Day } from "@panetally/contracts/days";
import { VisitInput } from "@panetally/contracts/visits/inputs";
import type { Visit } from "@panetally/contracts/visits/records";
import { formatVisitTiming } from "@panetally/i18n/visit-text";
import { jobVisits } from "@panetally/persistence/queries/visits";
import { saveVisit } from "@panetally/services/visits/visits";

import { listDayQuestions, type InputQuestion } from "@/components/form/questions";
import { useForm, type Form } from "@/components/form/use-form";
import type { PickedJob } from "@/features/job-form/job-field";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToday } from "@/hooks/use-today";

export type VisitValues = Pick<Visit, "kind" | "startTime" | "durationMinutes" | "reminder"> & {
  readonly jobId: PickedJob | null;
  readonly firstDay: Day | null;
  readonly lastDay: Day | null;
  readonly note: string;
};

export type VisitStart = {
  /** Null if the user has yet to pick the job. */
  readonly job: PickedJob | null;
  /** A stored visit, or what a new one starts with. */
  readonly visit: Partial<Visit> & Pick<Visit, "kind" | "firstDay">;
};

export function useVisitForm(
  { job, visit }: VisitStart,
  onSaved: () => void,
): Form<VisitValues, Visit> {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { read } = useDatabase();
  const today = useToday();

  async function listFittingQuestions({
    id,
    jobId,
    kind,
  }: VisitInput): Promise<ReadonlyArray<InputQuestion>> {
    if (kind !== "fitting") return [];
    // If the database cannot be read, the save that follows reports it.
    const visits = await read(jobVisits, { jobId }).catch(() => []);
    const fitting = visits.find((other) => other.kind === "fitting" && other.id !== id);
    if (fitting === undefined) return [];
    const message = t("visits.replaceFittingHint", { time: formatVisitTiming(fitting, localizer) });
    return [
      {
        title: t("visits.replaceFitting"),
        message,
        action: t("inventory.jobCost.replace"),
        dismiss: t("common.keepEditing"),
      },
    ];
  }

  return useForm<VisitValues, VisitInput, Visit>({
    initial: {
      jobId: job && { id: job.id, title: job.title },
      kind: visit.kind,
      firstDay: visit.firstDay,
      lastDay: visit.lastDay ?? visit.firstDay,
      startTime: visit.startTime ?? null,
      durationMinutes: visit.durationMinutes ?? null,
      reminder: visit.reminder ?? null,
      note: visit.note ?? "",
    },
    schema: VisitInput,
    toInput: (values) => ({
      ...values,
      id: visit.id ?? null,
      jobId: values.jobId?.id,
      lastDay: values.lastDay ?? values.firstDay,
    }),
    listQuestions: async (input) => {
      const changedDays = [input.firstDay, input.lastDay].filter(
        (day) => day !== visit.firstDay && day !== visit.lastDay,
      );
      const dayQuestions = changedDays.flatMap((day) => listDayQuestions(day, today, localizer));
      return [...dayQuestions.slice(0, 1), ...(await listFittingQuestions(input))];
    },
    save: saveVisit,
    onSaved,
  });
}
