import type { Client } from "@panetally/contracts/clients/records";
import type { QuoteId } from "@panetally/contracts/ids";
import { JobInput } from "@panetally/contracts/jobs/inputs";
import type { Job } from "@panetally/contracts/jobs/records";
import { copyQuoteToNewJob } from "@panetally/services/jobs/copy-quote";
import { saveJob } from "@panetally/services/jobs/save-job";

import { useForm, type Form } from "@/components/form/use-form";
import type { PickedClient } from "@/features/client-form/client-field";
import { useLocalizer } from "@/hooks/use-localizer";

export type JobValues = Pick<Job, "title" | "type" | "status" | "scheduledDate"> &
  Readonly<Record<"siteAddress" | "estimatedCost" | "actualCost" | "notes", string>> & {
    readonly clientId: PickedClient | null;
  };

export type JobStart = {
  readonly job?: Partial<Job>;
  /** The quote that the new job gets a copy of. */
  readonly sourceQuoteId?: QuoteId;
  readonly client?: (PickedClient & Partial<Pick<Client, "address">>) | null;
};

export function useJobForm(
  { job = {}, client = null, sourceQuoteId }: JobStart,
  onSaved: (saved: Job, values: JobValues) => void,
): Form<JobValues, Job> {
  const { numbers } = useLocalizer();
  return useForm<JobValues, JobInput, Job>({
    initial: {
      title: job.title ?? "",
      clientId: client,
      type: job.type ?? "window",
      status: job.status ?? "pending",
      siteAddress: (job.id ? job.siteAddress : client?.address) ?? "",
      scheduledDate: job.scheduledDate ?? null,
      estimatedCost: numbers.toField(job.estimatedCost || null, "money"),
      actualCost: numbers.toField(job.actualCost ?? null, "money"),
      notes: job.notes ?? "",
    },
    schema: JobInput,
    toInput: (values, number) => ({
      ...values,
      id: job.id ?? null,
      clientId: values.clientId?.id,
      estimatedCost: number("estimatedCost", "money"),
      actualCost: number("actualCost", "money"),
    }),
    save: sourceQuoteId ? (input) => copyQuoteToNewJob({ job: input, sourceQuoteId }) : saveJob,
    onSaved,
  });
}
