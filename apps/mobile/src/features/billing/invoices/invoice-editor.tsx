import { InvoiceInput } from "@panetally/contracts/billing/inputs";
import { dueDateFor } from "@panetally/contracts/billing/invoice-status";
import type { Invoice } from "@panetally/contracts/billing/records";
import type { Day } from "@panetally/contracts/days";
import { saveInvoice } from "@panetally/services/billing/invoices";
import type { ReactNode } from "react";

import { useValue } from "@/components/form/use-field";
import { useForm } from "@/components/form/use-form";
import { DocumentEditor } from "@/features/billing/editor/document-editor";
import {
  documentInput,
  documentValues,
  type DocumentStart,
  type DocumentValues,
} from "@/features/billing/editor/document-values";
import { useQuotedLines } from "@/features/billing/invoices/use-quoted-lines";
import { ClientField, type PickedClient } from "@/features/client-form/client-field";
import { JobField, type PickedJob } from "@/features/job-form/job-field";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";
import { useShowSaved } from "@/hooks/use-show-saved";
import { useToday } from "@/hooks/use-today";

type InvoiceValues = DocumentValues & {
  readonly clientId: PickedClient | null;
  readonly jobId: PickedJob | null;
  readonly dueDate: Day | null;
};

type InvoiceEditorProps = {
  /** A stored invoice, or as much of a new one as is known. */
  readonly start?: Partial<DocumentStart & Pick<Invoice, "id" | "dueDate" | "isDeposit">>;
  readonly client?: PickedClient;
  readonly job?: PickedJob | null;
  readonly priceHint?: string;
};

export function InvoiceEditor({
  start = {},
  client,
  job,
  priceHint,
}: InvoiceEditorProps): ReactNode {
  const { t, numbers } = useLocalizer();
  const { defaultTaxPercent, paymentTermsDays } = useSettings();
  const today = useToday();
  const { id = null, isDeposit = false } = start;
  const showSaved = useShowSaved(id !== null);
  const dueAfter = (issueDate: Day): Day => dueDateFor(issueDate, paymentTermsDays);

  const form = useForm<InvoiceValues, InvoiceInput, Invoice>({
    initial: {
      clientId: client ?? null,
      jobId: job ?? null,
      ...documentValues({ issueDate: today, taxPercent: defaultTaxPercent, ...start }, numbers),
      dueDate: start.dueDate ?? dueAfter(today),
    },
    schema: InvoiceInput,
    toInput: (values, number) => ({
      ...documentInput(values, number),
      id,
      isDeposit,
      clientId: values.clientId?.id,
      jobId: values.jobId?.id ?? null,
      dueDate: values.dueDate,
    }),
    save: saveInvoice,
    onSaved: (saved) => showSaved(`/more/invoices/${saved.id}`),
  });
  const fillFromQuote = useQuotedLines(form);
  const billed = useValue(form.at("clientId"));
  const linked = useValue(form.at("jobId"));

  return (
    <DocumentEditor
      form={form}
      lastDay={{ field: form.at("dueDate"), label: t("document.dueDate"), after: dueAfter }}
      materialsOf={linked?.id}
      priceHint={priceHint}
      title={t(id ? "billing.invoices.edit" : "billing.invoices.add")}
    >
      <ClientField
        field={form.at("clientId")}
        onPick={(picked) => {
          if (picked.id !== billed?.id) form.at("jobId").set(null);
        }}
      />
      <JobField
        client={billed}
        field={form.at("jobId")}
        onPick={(picked, owner) => {
          form.at("clientId").set(owner);
          if (id === null) void fillFromQuote(picked.id);
        }}
      />
    </DocumentEditor>
  );
}
