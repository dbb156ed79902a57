import type { Job } from "@panetally/contracts/jobs/records";
import type { VisitedJob } from "@panetally/contracts/visits/kinds";
import { jobList, type JobRow } from "@panetally/persistence/queries/jobs";
import { useState, type ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { PickerField } from "@/components/form/picker-field";
import { useValue } from "@/components/form/use-field";
import { RecordOptions, RecordSheet, type PickerOptionsProps } from "@/components/ui/record-sheet";
import { dotted } from "@/components/ui/row";
import type { PickedClient } from "@/features/client-form/client-field";
import { NewJobSheet } from "@/features/job-form/job-form";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedQuery } from "@/hooks/use-paged-query";
import { useLocalStore } from "@/hooks/use-store";
import { useToday } from "@/hooks/use-today";

export type PickedJob = Pick<Job, "id" | "title">;

type JobOptionsProps = PickerOptionsProps<JobRow> & { readonly clientId: string | undefined };

function JobOptions({ clientId, ...props }: JobOptionsProps): ReactNode {
  const { t } = useLocalizer();
  const today = useToday();
  const queryResult = usePagedQuery(
    jobList,
    { clientId, today },
    { searchStore: props.searchStore },
  );
  return (
    <RecordOptions
      describe={({ title, clientName, status }) => ({
        title,
        details: [dotted(clientName, t(`jobs.statuses.${status}`))],
      })}
      empty={{ icon: "job", title: t("jobs.empty") }}
      queryResult={queryResult}
      {...props}
    />
  );
}

type JobPickerProps = {
  readonly client: PickedClient | null;
  readonly chosenId: string | null;
  readonly onPick: (job: PickedJob & VisitedJob, client: PickedClient | null) => void;
  readonly onClose: () => void;
};

function JobPicker({ client, chosenId, onPick, onClose }: JobPickerProps): ReactNode {
  const { t } = useLocalizer();
  const searchStore = useLocalStore("");
  const [adding, setAdding] = useState(false);
  if (adding)
    return (
      <NewJobSheet
        client={client}
        job={{ title: searchStore.get() }}
        onClose={() => setAdding(false)}
        onSaved={onPick}
      />
    );
  return (
    <RecordSheet
      add={{ label: t("jobs.add"), onPress: () => setAdding(true) }}
      onClose={onClose}
      searchStore={searchStore}
      title={t("jobs.one")}
    >
      <JobOptions
        chosenId={chosenId}
        clientId={client?.id}
        onPick={(job) => onPick(job, { id: job.clientId, name: job.clientName })}
        searchStore={searchStore}
      />
    </RecordSheet>
  );
}

type JobFieldProps = {
  readonly field: Field<PickedJob | null>;
  /** Offers only this client's jobs. */
  readonly client?: PickedClient | null;
  readonly onPick?: JobPickerProps["onPick"];
  readonly onClear?: () => void;
  readonly isRequired?: boolean;
};

/** A link to a job. */
export function JobField({
  field,
  client = null,
  onPick,
  onClear,
  isRequired = false,
}: JobFieldProps): ReactNode {
  const { t } = useLocalizer();
  const chosen = useValue(field);
  const clearJob = (): void => {
    field.set(null);
    onClear?.();
  };
  return (
    <PickerField
      field={field}
      label={t("jobs.one")}
      onClear={chosen && !isRequired ? clearJob : undefined}
      placeholder={isRequired ? undefined : t("jobs.none")}
      shown={chosen?.title}
    >
      {(close) => (
        <JobPicker
          chosenId={chosen?.id ?? null}
          client={client}
          onClose={close}
          onPick={(job, owner) => {
            field.set({ id: job.id, title: job.title });
            onPick?.(job, owner);
            close();
          }}
        />
      )}
    </PickerField>
  );
}
