import type { Job } from "@panetally/contracts/jobs/records";
import { jobList } from "@panetally/persistence/queries/jobs";
import { useState, type ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { PickerField } from "@/components/form/picker-field";
import { useValue } from "@/components/form/use-field";
import { RecordSheet } from "@/components/ui/record-sheet";
import { dotted } from "@/components/ui/row";
import type { PickedClient } from "@/features/clients/client-field";
import { NewJobSheet } from "@/features/jobs/job-form";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePagedRead } from "@/hooks/use-read";

export type PickedJob = Pick<Job, "id" | "title">;

type JobPickerProps = {
  readonly client: PickedClient | null;
  readonly chosenId: string | null;
  readonly onPick: (job: PickedJob, client: PickedClient | null) => void;
  readonly onClose: () => void;
};

function JobPicker({ client, onPick, ...sheet }: JobPickerProps): ReactNode {
  const { t } = useLocalizer();
  const [search, setSearch] = useState("");
  const [adding, setAdding] = useState(false);
  const reading = usePagedRead(jobList, { search, clientId: client?.id });
  if (adding)
    return (
      <NewJobSheet
        client={client}
        job={{ title: search }}
        onClose={() => setAdding(false)}
        onSaved={onPick}
      />
    );
  return (
    <RecordSheet
      add={{ label: t("jobs.add"), onPress: () => setAdding(true) }}
      describe={({ title, clientName, status }) => ({
        title,
        details: [dotted(clientName, t(`jobs.statuses.${status}`))],
      })}
      empty={{ icon: "job", title: t("jobs.empty") }}
      onPick={(job) => onPick(job, { id: job.clientId, name: job.clientName })}
      onSearch={setSearch}
      reading={reading}
      search={search}
      title={t("jobs.one")}
      {...sheet}
    />
  );
}

type JobFieldProps = {
  readonly field: Field<PickedJob | null>;
  /** Offers only this client's jobs. */
  readonly client?: PickedClient | null;
  readonly onPick?: JobPickerProps["onPick"];
};

/** An optional link to a job. */
export function JobField({ field, client = null, onPick }: JobFieldProps): ReactNode {
  const { t } = useLocalizer();
  const chosen = useValue(field);
  return (
    <PickerField
      field={field}
      label={t("jobs.one")}
      onClear={chosen ? () => field.set(null) : undefined}
      placeholder={t("jobs.none")}
      shown={chosen?.title}
    >
      {(close) => (
        <JobPicker
          chosenId={chosen?.id ?? null}
          client={client}
          onClose={close}
          onPick={({ id, title }, owner) => {
            field.set({ id, title });
            onPick?.({ id, title }, owner);
            close();
          }}
        />
      )}
    </PickerField>
  );
}
