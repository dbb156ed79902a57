import { documentNumber, SERIES } from "@panetally/contracts/billing/numbering";
import { NumberingInput } from "@panetally/contracts/settings/inputs";
import { getCountry } from "@panetally/i18n/countries";
import { updateNumbering } from "@panetally/services/settings/update-settings";
import type { ReactNode } from "react";

import { FormSheet } from "@/components/form/form-sheet";
import { NumberField } from "@/components/form/number-field";
import { TextField } from "@/components/form/text-field";
import { useForm } from "@/components/form/use-form";
import { Shares } from "@/components/ui/layout";
import { SettingRow, type SettingSheetProps } from "@/features/settings/setting-row";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

function NumberingSheet(sheet: SettingSheetProps): ReactNode {
  const { t, numbers } = useLocalizer();
  const {
    quotePrefix,
    nextQuoteSeq,
    invoicePrefix,
    nextInvoiceSeq,
    creditNotePrefix,
    nextCreditNoteSeq,
    orderPrefix,
    nextOrderSeq,
    maxNumberLength,
    region,
  } = useSettings();
  const hasLengthLimit =
    maxNumberLength !== null || getCountry(region).maxNumberLength !== undefined;
  const form = useForm({
    initial: {
      quotePrefix,
      nextQuoteSeq: numbers.toField(nextQuoteSeq, "whole"),
      invoicePrefix,
      nextInvoiceSeq: numbers.toField(nextInvoiceSeq, "whole"),
      creditNotePrefix,
      nextCreditNoteSeq: numbers.toField(nextCreditNoteSeq, "whole"),
      orderPrefix,
      nextOrderSeq: numbers.toField(nextOrderSeq, "whole"),
      maxNumberLength: numbers.toField(maxNumberLength, "whole"),
    },
    schema: NumberingInput,
    toInput: (values, number) => ({
      ...values,
      nextQuoteSeq: number("nextQuoteSeq", "whole"),
      nextInvoiceSeq: number("nextInvoiceSeq", "whole"),
      nextCreditNoteSeq: number("nextCreditNoteSeq", "whole"),
      nextOrderSeq: number("nextOrderSeq", "whole"),
      maxNumberLength: number("maxNumberLength", "whole"),
    }),
    save: updateNumbering,
    onSaved: sheet.onClose,
  });
  return (
    <FormSheet form={form} {...sheet}>
      {Object.values(SERIES).map(({ prefix, next }) => (
        <Shares key={prefix} least={160}>
          <TextField
            content="code"
            field={form.at(prefix)}
            label={t(`settings.numbering.${prefix}`)}
          />
          <NumberField field={form.at(next)} kind="whole" label={t(`settings.numbering.${next}`)} />
        </Shares>
      ))}
      {hasLengthLimit ? (
        <NumberField
          field={form.at("maxNumberLength")}
          kind="whole"
          label={t("settings.numbering.maxLength")}
        />
      ) : null}
    </FormSheet>
  );
}

export function NumberingRow(): ReactNode {
  const { t } = useLocalizer();
  const settings = useSettings();
  const quote = documentNumber(settings.quotePrefix, settings.nextQuoteSeq);
  const invoice = documentNumber(settings.invoicePrefix, settings.nextInvoiceSeq);
  return (
    <SettingRow
      icon="number"
      testID="open-numbering"
      title={t("settings.numbering.title")}
      value={t("settings.numbering.summary", { quote, invoice })}
    >
      {(sheet) => <NumberingSheet {...sheet} />}
    </SettingRow>
  );
}
