import type { Client } from "@panetally/contracts/clients/records";
import type { Job } from "@panetally/contracts/jobs/records";
import { useState, type ReactNode } from "react";

import { ChoiceField } from "@/components/form/choice-field";
import { DayField } from "@/components/form/day-field";
import { FormScreen } from "@/components/form/form-screen";
import { FormSheet } from "@/components/form/form-sheet";
import type { Field } from "@/components/form/form-state";
import { NumberField } from "@/components/form/number-field";
import { TextField } from "@/components/form/text-field";
import { Column, Shares } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { ClientField, type PickedClient } from "@/features/client-form/client-field";
import { statusChoices, typeChoices } from "@/features/job-form/job-choices";
import { useJobForm, type JobStart, type JobValues } from "@/features/job-form/use-job-form";
import { useLocalizer } from "@/hooks/use-localizer";
import { useShowSaved } from "@/hooks/use-show-saved";

type JobFormProps = JobStart & { readonly hasInvoices?: boolean };

function EssentialFields({
  form,
  client,
  hasInvoices,
}: JobFormProps & { readonly form: Field<JobValues> }): ReactNode {
  const { t } = useLocalizer();
  const [suggested, setSuggested] = useState(client?.address ?? "");

  // The site follows the client until the user types one of their own.
  const suggestSite = ({ address }: Client): void => {
    const site = form.at("siteAddress");
    if (site.get() === suggested || site.get() === "") site.set(address ?? "");
    setSuggested(address ?? "");
  };

  return (
    <>
      <TextField
        field={form.at("title")}
        label={t("jobs.title")}
        placeholder={t("jobs.titleExample")}
      />
      <ClientField
        field={form.at("clientId")}
        lockedBecause={hasInvoices ? t("errors.jobClientLocked") : undefined}
        onPick={suggestSite}
      />
      <Shares least={150}>
        <ChoiceField choices={typeChoices(t)} field={form.at("type")} label={t("jobs.type")} />
        <ChoiceField
          choices={statusChoices(t)}
          field={form.at("status")}
          label={t("jobs.status")}
        />
      </Shares>
    </>
  );
}

/** `nextPath` is the screen under the job's own that opens after the save. */
export function JobForm({
  nextPath = "",
  ...start
}: JobFormProps & { readonly nextPath?: string }): ReactNode {
  const { t } = useLocalizer();
  const isEdit = start.job?.id !== undefined;
  const showSaved = useShowSaved(isEdit);
  const form = useJobForm(start, ({ id }) => showSaved(`/jobs/${id}${nextPath}`));
  return (
    <FormScreen form={form} title={t(isEdit ? "jobs.edit" : "jobs.add")}>
      <EssentialFields form={form} {...start} />
      <TextField content="lines" field={form.at("siteAddress")} label={t("jobs.siteAddress")} />
      <DayField field={form.at("scheduledDate")} label={t("jobs.scheduledDate")} optional />
      <Column gap={4}>
        <Shares>
          <NumberField
            field={form.at("estimatedCost")}
            kind="money"
            label={t("jobs.estimatedCost")}
          />
          <NumberField field={form.at("actualCost")} kind="money" label={t("jobs.actualCost")} />
        </Shares>
        <Text tone="neutral" variant="caption">
          {t("jobs.costsHint")}
        </Text>
      </Column>
      <TextField content="lines" field={form.at("notes")} label={t("common.notes")} />
    </FormScreen>
  );
}

type NewJobSheetProps = JobStart & {
  readonly onSaved: (job: Job, client: PickedClient | null) => void;
  readonly onClose: () => void;
};

/** Adds a job without leaving the form that links to it. */
export function NewJobSheet({ onSaved, onClose, ...start }: NewJobSheetProps): ReactNode {
  const { t } = useLocalizer();
  const form = useJobForm(start, (job, { clientId }) => onSaved(job, clientId));
  return (
    <FormSheet form={form} onClose={onClose} title={t("jobs.add")}>
      <EssentialFields form={form} {...start} />
    </FormSheet>
  );
}
