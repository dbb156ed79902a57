import { monthOf } from "@panetally/contracts/days";
import {
  getLastTwelveMonths,
  getMonthPeriod,
  getQuarterPeriod,
  getTaxYearPeriod,
  getYearPeriod,
  isSamePeriod,
  type Period,
} from "@panetally/contracts/reports/periods";
import { describePeriod } from "@panetally/i18n/period-text";
import { reportYears } from "@panetally/persistence/queries/reports";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Option, type Choice } from "@/components/ui/choice-sheet";
import { Divider } from "@/components/ui/layout";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { CustomPeriodSheet, TaxYearSheet } from "@/features/periods/period-forms";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";
import { useSettings } from "@/hooks/use-settings";
import { useToday } from "@/hooks/use-today";

type PeriodSheetProps = {
  readonly period: Period | null;
  readonly onPick: (period: Period) => void;
  readonly onClose: () => void;
};

/** `period` is null for an option that needs a form first. */
type PeriodOption = Choice<string | number> & { readonly period: Period | null };

export function PeriodSheet({ period, onPick, onClose }: PeriodSheetProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const today = useToday();
  const { taxYearStart } = useSettings();
  const thisYear = Number(today.slice(0, 4));
  const { data: years = [thisYear], current: isLoaded } = useQuery(reportYears, { thisYear });
  const [openForm, setOpenForm] = useState<PeriodOption["value"] | null>(null);

  // From a past period, a month or a quarter is the one at its end.
  const anchorDay = period !== null && period.to < today ? period.to : today;
  const formProps = { onPick, onClose: () => setOpenForm(null) };
  if (openForm === "taxYear") return <TaxYearSheet anchorDay={anchorDay} {...formProps} />;
  if (openForm === "custom")
    return <CustomPeriodSheet initial={period ?? getMonthPeriod(monthOf(today))} {...formProps} />;
  if (!isLoaded) return null;

  const periodsByKind = [
    ["lastTwelveMonths", getLastTwelveMonths(today)],
    ["month", getMonthPeriod(monthOf(anchorDay))],
    ["quarter", getQuarterPeriod(anchorDay)],
    ["taxYear", taxYearStart === null ? null : getTaxYearPeriod(taxYearStart, anchorDay)],
    ["custom", null],
  ] as const;
  const options: ReadonlyArray<PeriodOption> = [
    ...periodsByKind.map(([kind, kindPeriod]) => ({
      value: kind,
      label: t(`periods.kinds.${kind}`),
      period: kindPeriod,
    })),
    ...years.map((year) => ({
      value: year,
      label: format.year(year),
      period: getYearPeriod(year),
    })),
  ];
  const chosenValue =
    period &&
    (options
      .filter((option) => option.period !== null && isSamePeriod(option.period, period))
      .at(-1)?.value ??
      "custom");

  return (
    <Sheet onClose={onClose} title={t("periods.title")} variant="rows">
      <View aria-label={t("periods.title")} role="radiogroup">
        {options.map(({ value, label, period: optionPeriod }) => (
          <Option
            chosen={value === chosenValue}
            details={[
              typeof value === "string" && optionPeriod && describePeriod(optionPeriod, localizer),
            ]}
            key={value}
            onPress={() => (optionPeriod === null ? setOpenForm(value) : onPick(optionPeriod))}
            title={label}
            value={value}
          />
        ))}
      </View>
      {taxYearStart === null ? null : (
        <>
          <Divider />
          <Row
            icon="edit"
            onPress={() => setOpenForm("taxYear")}
            testID="action-taxYearStart"
            title={t("periods.taxYearStart")}
            variant="action"
          />
        </>
      )}
    </Sheet>
  );
}
