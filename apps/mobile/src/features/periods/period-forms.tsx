import type { Day } from "@panetally/contracts/days";
import { PeriodInput } from "@panetally/contracts/reports/inputs";
import { getTaxYearPeriod, type Period } from "@panetally/contracts/reports/periods";
import { TaxYearInput } from "@panetally/contracts/settings/inputs";
import type { Settings } from "@panetally/contracts/settings/records";
import { getCountry } from "@panetally/i18n/countries";
import { updateTaxYear } from "@panetally/services/settings/update-settings";
import type { ReactNode } from "react";

import { DayField } from "@/components/form/day-field";
import { FormSheet } from "@/components/form/form-sheet";
import { useForm } from "@/components/form/use-form";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

type PeriodFormProps = { readonly onPick: (period: Period) => void; readonly onClose: () => void };

export function CustomPeriodSheet({
  initial,
  onPick,
  onClose,
}: PeriodFormProps & { readonly initial: Period }): ReactNode {
  const { t } = useLocalizer();
  const form = useForm<Record<keyof Period, Day | null>, Period>({
    initial,
    schema: PeriodInput,
    toInput: (values) => values,
    save: null,
    onSaved: onPick,
  });
  return (
    <FormSheet
      form={form}
      onClose={onClose}
      saveLabel={t("common.done")}
      title={t("periods.kinds.custom")}
    >
      <DayField field={form.at("from")} label={t("periods.from")} />
      <DayField field={form.at("to")} label={t("periods.to")} />
    </FormSheet>
  );
}

/** Stores the tax year's first day, then picks the tax year that contains `anchorDay`. */
export function TaxYearSheet({
  anchorDay,
  onPick,
  onClose,
}: PeriodFormProps & { readonly anchorDay: Day }): ReactNode {
  const { t } = useLocalizer();
  const { taxYearStart, region } = useSettings();
  const usualStart = `${anchorDay.slice(0, 4)}-${getCountry(region).taxYearStart ?? "01-01"}`;
  const form = useForm<Pick<Settings, "taxYearStart">, TaxYearInput, Settings>({
    initial: { taxYearStart: taxYearStart ?? usualStart },
    schema: TaxYearInput,
    toInput: (values) => values,
    save: updateTaxYear,
    onSaved: (settings) => onPick(getTaxYearPeriod(settings.taxYearStart ?? anchorDay, anchorDay)),
  });
  return (
    <FormSheet form={form} onClose={onClose} title={t("periods.kinds.taxYear")}>
      <DayField
        field={form.at("taxYearStart")}
        hint={t("periods.taxYearHint")}
        label={t("periods.taxYearStart")}
      />
    </FormSheet>
  );
}
