import { selectDeductions } from "@panetally/contracts/billing/deductions";
import { InvoiceInput } from "@panetally/contracts/billing/inputs";
import { dueDateFor, isIssued } from "@panetally/contracts/billing/invoice-status";
import { hasCommonLine } from "@panetally/contracts/billing/quote-pricing";
import { isActiveQuote } from "@panetally/contracts/billing/quote-status";
import type { Invoice } from "@panetally/contracts/billing/records";
import { calculateNetTotals } from "@panetally/contracts/billing/totals";
import type { Day } from "@panetally/contracts/days";
import { canHaveFinalInvoice } from "@panetally/contracts/jobs/billing-state";
import type { Localizer } from "@panetally/i18n/localizer";
import { jobDetail, type JobDetail } from "@panetally/persistence/queries/job-detail";
import { saveInvoice } from "@panetally/services/billing/invoices";
import type { ReactNode } from "react";

import { FieldFrame } from "@/components/form/field-frame";
import { createSaveQuestion, type InputQuestion } from "@/components/form/questions";
import { useValue } from "@/components/form/use-field";
import { confirm } from "@/components/ui/dialog";
import { Segments } from "@/components/ui/segments";
import { DocumentEditor } from "@/features/billing/editor/document-editor";
import {
  createDocumentInput,
  createDocumentValues,
  isUntouched,
} from "@/features/billing/editor/document-values";
import { createExtrasValues } from "@/features/billing/editor/extras-values";
import { useDocumentForm } from "@/features/billing/editor/use-document-form";
import { DeductionSwitches } from "@/features/billing/invoices/deduction-switches";
import { DraftDepositBanners } from "@/features/billing/invoices/draft-deposit-banners";
import {
  getPrefilledValues,
  type InvoiceKind,
  type InvoicePrefill,
  type InvoiceValues,
} from "@/features/billing/invoices/invoice-values";
import { useInvoicePrefill } from "@/features/billing/invoices/use-invoice-prefill";
import { ClientField, type PickedClient } from "@/features/client-form/client-field";
import { JobField } from "@/features/job-form/job-field";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useSettings } from "@/hooks/use-settings";
import { useShowSaved } from "@/hooks/use-show-saved";
import { useToday } from "@/hooks/use-today";

type InvoiceEditorProps = {
  /** Null for a new invoice. */
  readonly stored: Invoice | null;
  readonly prefill: InvoicePrefill;
  readonly client: PickedClient | null;
  /** The job that the editor opens with. */
  readonly initialJob: JobDetail | null;
  readonly priceHint?: string;
  readonly hasOutdatedDetails?: boolean;
  readonly route: string;
  readonly draftJson: string | null;
};

/** Saving an issued invoice below its deposits and payments leaves a credit or a refund. */
function listExcessQuestions(
  input: InvoiceInput,
  stored: Invoice | null,
  localizer: Localizer,
): ReadonlyArray<InputQuestion> {
  if (stored === null || !isIssued(stored)) return [];
  const { t, format } = localizer;
  const excess =
    stored.paidAmount -
    calculateNetTotals({ ...input, deductions: input.isFinal ? stored.deductions : [] }).total;
  if (excess <= 0) return [];
  return [
    createSaveQuestion(
      t("common.checkAmount"),
      t("billing.invoices.belowSettled", { amount: format.money(excess) }),
      localizer,
    ),
  ];
}

export function InvoiceEditor({
  stored,
  prefill,
  client,
  initialJob,
  priceHint,
  hasOutdatedDetails = false,
  route,
  draftJson,
}: InvoiceEditorProps): ReactNode {
  const localizer = useLocalizer();
  const { t, numbers } = localizer;
  const { paymentTermsDays } = useSettings();
  const today = useToday();
  const showSaved = useShowSaved(stored !== null);
  const getDueDate = (issueDate: Day): Day => dueDateFor(issueDate, paymentTermsDays);

  const form = useDocumentForm<InvoiceValues, InvoiceInput, Invoice>({
    initial: {
      clientId: client && { id: client.id, name: client.name },
      jobId: initialJob && { id: initialJob.job.id, title: initialJob.job.title },
      kind: prefill.kind,
      isKindConfirmed: false,
      deductionChoices: [],
      ...createDocumentValues(
        stored ?? { ...prefill, issueDate: today, isIssueDateFixed: false },
        numbers,
      ),
      dueDate: stored?.dueDate ?? getDueDate(today),
      prefilled: stored === null ? getPrefilledValues(prefill, numbers) : null,
      prefilledExtras: createExtrasValues(prefill),
    },
    schema: InvoiceInput,
    toInput: (values, readNumber) => ({
      ...createDocumentInput(values, readNumber),
      id: stored?.id ?? null,
      isDeposit: values.kind === "deposit",
      isFinal: values.kind === "final",
      deductionChoices: values.deductionChoices,
      clientId: values.clientId?.id,
      jobId: values.jobId?.id ?? null,
      dueDate: values.dueDate,
    }),
    listQuestions: (input) => listExcessQuestions(input, stored, localizer),
    save: saveInvoice,
    onSaved: (saved) => showSaved(`/more/invoices/${saved.id}`),
    draftKey: {
      id: route,
      kind: "invoice",
      ownerId: stored?.id ?? initialJob?.job.id ?? client?.id ?? null,
    },
    draftJson,
  });
  const { applyJob, applyKind } = useInvoicePrefill(form, stored);
  const selectedClient = useValue(form.at("clientId"));
  const jobId = useValue(form.at("jobId"))?.id;
  const kind = useValue(form.at("kind"));
  const deductionChoices = useValue(form.at("deductionChoices"));

  const loadedJob = useQuery(jobDetail, { id: jobId ?? "" }).data;
  const detail =
    [loadedJob, initialJob].find(
      (candidate) => jobId !== undefined && candidate?.job.id === jobId,
    ) ?? null;
  const otherInvoices = detail?.invoices.filter(({ id }) => id !== stored?.id) ?? [];
  const isKindShown =
    detail !== null &&
    kind !== "deposit" &&
    (kind === "final" || canHaveFinalInvoice({ ...detail, invoices: otherInvoices }));
  // A final invoice keeps its deductions after its job is deleted.
  const finalDeductions =
    detail === null
      ? (stored?.deductions ?? [])
      : selectDeductions(otherInvoices, stored, deductionChoices);

  const submitAs = (chosenKind: InvoiceKind): void => {
    form.set({ ...form.get(), kind: chosenKind, isKindConfirmed: true });
    form.submit();
  };
  const submit = (): void => {
    const values = form.get();
    const quote = detail?.quote ?? null;
    const isQuoteReplaced =
      isActiveQuote(quote) &&
      hasCommonLine(quote, stored ?? quote) &&
      !hasCommonLine(quote, values) &&
      !values.lines.every(isUntouched);
    if (values.kind !== "final" || values.isKindConfirmed || !isQuoteReplaced) return form.submit();
    confirm(
      {
        title: t("billing.invoices.kindTitle"),
        message: t("billing.invoices.kindMessage"),
        action: t("billing.invoices.kinds.separate"),
        alternative: { label: t("billing.invoices.kinds.final"), onPress: () => submitAs("final") },
        dismiss: t("common.keepEditing"),
      },
      () => submitAs("separate"),
    );
  };

  return (
    <DocumentEditor
      deductions={kind === "final" ? finalDeductions : []}
      form={{ ...form, submit }}
      hasOutdatedDetails={hasOutdatedDetails}
      jobId={jobId}
      lastDay={{ field: form.at("dueDate"), label: t("document.dueDate"), after: getDueDate }}
      materialsOf={jobId}
      priceHint={jobId === initialJob?.job.id ? priceHint : undefined}
      title={t(stored ? "billing.invoices.edit" : "billing.invoices.add")}
    >
      <ClientField
        field={form.at("clientId")}
        onPick={(picked) => {
          if (picked.id === selectedClient?.id || jobId === undefined) return;
          form.at("jobId").set(null);
          void applyJob(null);
        }}
      />
      <JobField
        client={selectedClient}
        field={form.at("jobId")}
        onClear={() => void applyJob(null)}
        onPick={(picked, owner) => {
          form.at("clientId").set(owner);
          if (picked.id !== jobId) void applyJob(picked.id);
        }}
      />
      {isKindShown ? (
        <FieldFrame field={form.at("kind")} hint={t(`billing.invoices.kindHints.${kind}`)}>
          <Segments
            choices={(["final", "separate"] as const).map((value) => ({
              value,
              label: t(`billing.invoices.kinds.${value}`),
            }))}
            label={t("billing.invoices.kindTitle")}
            onChange={(value) => applyKind(detail, value)}
            testID="field-kind"
            value={kind}
          />
        </FieldFrame>
      ) : null}
      {kind === "final" && detail !== null && !(stored?.isFinal && stored.isQuoteShare) ? (
        <>
          <DraftDepositBanners invoices={otherInvoices} />
          <DeductionSwitches
            candidates={otherInvoices}
            choices={form.at("deductionChoices")}
            deductions={finalDeductions}
          />
        </>
      ) : null}
    </DocumentEditor>
  );
}
