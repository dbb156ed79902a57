import type { Deduction } from "@panetally/contracts/billing/records";
import { isDay, type Day } from "@panetally/contracts/days";
import { useState, type ReactNode } from "react";

import { DayField } from "@/components/form/day-field";
import { FormScreen } from "@/components/form/form-screen";
import type { Field } from "@/components/form/form-state";
import { removeBlankRows } from "@/components/form/labelled-value-fields";
import { SwitchField } from "@/components/form/switch-field";
import { TextField } from "@/components/form/text-field";
import { Card, Section } from "@/components/ui/card";
import { Shares } from "@/components/ui/layout";
import { isUntouched } from "@/features/billing/editor/document-values";
import { LinesEditor, type LinesEditorProps } from "@/features/billing/editor/lines-editor";
import { RestoredDraftBanner } from "@/features/billing/editor/restored-draft-banner";
import { LiveTotal, TotalsCard } from "@/features/billing/editor/totals-card";
import type { DocumentForm } from "@/features/billing/editor/use-document-form";
import { useLocalizer } from "@/hooks/use-localizer";

import { ExtrasFields } from "./extras-fields";

type DocumentEditorProps = Omit<LinesEditorProps, "form"> & {
  readonly form: DocumentForm;
  /** What a final invoice takes off. */
  readonly deductions?: ReadonlyArray<Deduction>;
  readonly title: string;
  /** The job whose photos can be chosen. */
  readonly jobId: string | undefined;
  /** Whether the document was issued with other details than today's. */
  readonly hasOutdatedDetails: boolean;
  /** The due or valid-until date, which follows the issue date until the user sets it. */
  readonly lastDay: {
    readonly field: Field<Day | null>;
    readonly label: string;
    readonly after: (issueDate: Day) => Day;
  };
  /** Shown under the totals. */
  readonly afterTotals?: ReactNode;
  /** Shown above the lines. */
  readonly children: ReactNode;
};

export function DocumentEditor({
  form,
  title,
  deductions = [],
  jobId,
  hasOutdatedDetails,
  lastDay,
  afterTotals,
  children,
  ...lineOptions
}: DocumentEditorProps): ReactNode {
  const { t } = useLocalizer();
  const lines = form.at("lines");
  const [follows, setFollows] = useState(() => {
    const { issueDate } = form.get();
    return issueDate !== null && lastDay.field.get() === lastDay.after(issueDate);
  });

  // A line that was added and left empty is not worth an error.
  const submit = (): void => {
    const written = lines.get().filter((line) => !isUntouched(line));
    if (written.length > 0) lines.set(written);
    removeBlankRows(form.at("extraFields"));
    form.submit();
  };

  return (
    <FormScreen
      footer={<LiveTotal deductions={deductions} form={form} />}
      form={{ ...form, submit }}
      title={title}
    >
      <RestoredDraftBanner form={form} />
      {hasOutdatedDetails ? (
        <SwitchField
          field={form.at("takesCurrentDetails")}
          hint={t("billing.editor.currentDetailsHint")}
          label={t("billing.editor.currentDetails")}
        />
      ) : null}
      {children}
      <LinesEditor form={form} {...lineOptions} />
      <Section title={t("billing.editor.adjustments")}>
        <TotalsCard deductions={deductions} form={form} />
        {afterTotals}
      </Section>
      <Section title={t("billing.editor.details")}>
        <Card>
          <Shares least={156}>
            <DayField
              field={form.at("issueDate")}
              label={t("document.issueDate")}
              onChange={(day) => {
                form.at("isIssueDateFixed").set(true);
                if (follows && day !== null && isDay(day)) lastDay.field.set(lastDay.after(day));
              }}
            />
            <DayField
              field={lastDay.field}
              label={lastDay.label}
              onChange={() => setFollows(false)}
            />
          </Shares>
          <TextField
            content="lines"
            field={form.at("note")}
            hint={t("billing.editor.noteHint")}
            label={t("document.note")}
          />
          <ExtrasFields form={form} jobId={jobId} />
        </Card>
      </Section>
    </FormScreen>
  );
}
