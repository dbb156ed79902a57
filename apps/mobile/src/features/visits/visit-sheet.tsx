import { isDay, type Day } from "@panetally/contracts/days";
import { THOUSANDTHS } from "@panetally/contracts/numbers";
import { suggestVisitKind, VISIT_KINDS } from "@panetally/contracts/visits/kinds";
import { moveVisitDays } from "@panetally/contracts/visits/schedule";
import { useState, type ReactNode } from "react";

import { ChoiceField, SegmentsField } from "@/components/form/choice-field";
import { DayField, TimeField } from "@/components/form/day-field";
import { FormSheet } from "@/components/form/form-sheet";
import type { Field } from "@/components/form/form-state";
import { TextField } from "@/components/form/text-field";
import { useValue } from "@/components/form/use-field";
import { Shares } from "@/components/ui/layout";
import { JobField } from "@/features/job-form/job-field";
import { useLocalizer } from "@/hooks/use-localizer";

import { ClashBanner } from "./clash-banner";
import { ReminderField } from "./reminder-field";
import { useVisitForm, type VisitStart, type VisitValues } from "./use-visit-form";

const DURATIONS_MINUTES = [30, 60, 90, 120, 180, 240, 360, 480];

function DayFields({ form }: { readonly form: Field<VisitValues> }): ReactNode {
  const { t } = useLocalizer();
  const [lastValidFirstDay, setLastValidFirstDay] = useState(() => form.get().firstDay);

  // A visit that moves keeps its number of days.
  const moveLastDay = (firstDay: Day | null): void => {
    if (firstDay === null || !isDay(firstDay) || lastValidFirstDay === null) return;
    const { lastDay } = form.get();
    const hasLength = lastDay !== null && isDay(lastDay) && lastDay > lastValidFirstDay;
    form
      .at("lastDay")
      .set(
        hasLength
          ? moveVisitDays({ firstDay: lastValidFirstDay, lastDay }, firstDay).lastDay
          : firstDay,
      );
    setLastValidFirstDay(firstDay);
  };

  return (
    <Shares least={150}>
      <DayField field={form.at("firstDay")} label={t("visits.firstDay")} onChange={moveLastDay} />
      <DayField field={form.at("lastDay")} label={t("visits.lastDay")} />
    </Shares>
  );
}

function TimeFields({ form }: { readonly form: Field<VisitValues> }): ReactNode {
  const { t, format } = useLocalizer();
  const hasStartTime = useValue(form.at("startTime")) !== null;
  const duration = useValue(form.at("durationMinutes"));
  // A backup can hold any duration.
  const durations =
    duration === null || DURATIONS_MINUTES.includes(duration)
      ? DURATIONS_MINUTES
      : [duration, ...DURATIONS_MINUTES];
  return (
    <Shares least={150}>
      <TimeField field={form.at("startTime")} label={t("visits.startTime")} />
      {hasStartTime ? (
        <ChoiceField
          choices={[
            { value: null, label: t("visits.noDuration") },
            ...durations.map((value) => ({
              value,
              label: format.quantityOf(Math.round((value * THOUSANDTHS) / 60), "hour"),
            })),
          ]}
          field={form.at("durationMinutes")}
          label={t("visits.duration")}
        />
      ) : null}
    </Shares>
  );
}

/** Books a visit, or edits one. */
export function VisitSheet({
  onClose,
  ...start
}: VisitStart & { readonly onClose: () => void }): ReactNode {
  const { t } = useLocalizer();
  const form = useVisitForm(start, onClose);
  const [isKindChosen, setIsKindChosen] = useState(false);
  return (
    <FormSheet
      form={form}
      onClose={onClose}
      title={t(start.visit.id ? "visits.edit" : "visits.add")}
    >
      {start.job === null ? (
        <JobField
          field={form.at("jobId")}
          isRequired
          onPick={(job) => isKindChosen || form.at("kind").set(suggestVisitKind(job))}
        />
      ) : null}
      <SegmentsField
        choices={VISIT_KINDS.map((value) => ({ value, label: t(`visits.kinds.${value}`) }))}
        field={form.at("kind")}
        label={t("jobs.type")}
        onChange={() => setIsKindChosen(true)}
      />
      <DayFields form={form} />
      <TimeFields form={form} />
      <ClashBanner form={form} />
      <ReminderField form={form} />
      <TextField field={form.at("note")} label={t("common.note")} />
    </FormSheet>
  );
}
