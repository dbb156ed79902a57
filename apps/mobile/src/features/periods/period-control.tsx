import {
  getLastTwelveMonths,
  isPeriodDay,
  isSamePeriod,
  shiftPeriod,
  type Period,
} from "@panetally/contracts/reports/periods";
import { describePeriod } from "@panetally/i18n/period-text";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { PeriodSheet } from "@/features/periods/period-sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { useToday } from "@/hooks/use-today";

type PeriodControlProps = {
  readonly period: Period | null;
  readonly onChange: (period: Period) => void;
  /** Makes it a filter that can be cleared. */
  readonly onClear?: () => void;
  readonly testID: string;
};

/** A chip that picks a period, and arrows to the periods on either side. It goes inside an `Inline`. */
export function PeriodControl({
  period,
  onChange,
  onClear,
  testID,
}: PeriodControlProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const lastTwelveMonths = getLastTwelveMonths(useToday());
  const [isOpen, setIsOpen] = useState(false);

  const getLabel = (): string => {
    if (period === null) return t("periods.title");
    // In December they are the calendar year, which is the clearer name.
    const isRolling = isSamePeriod(period, lastTwelveMonths) && !period.from.endsWith("-01-01");
    return isRolling ? t("periods.kinds.lastTwelveMonths") : describePeriod(period, localizer);
  };

  const renderArrow = (name: "previous" | "next", target: Period) => (
    <IconButton
      disabled={!isPeriodDay(target.from) || !isPeriodDay(target.to)}
      icon={name === "next" ? "forward" : name}
      label={t(`periods.${name}`)}
      onPress={() => onChange(target)}
      repeatable
      testID={`action-${name}Period`}
      tone="neutral"
    />
  );

  return (
    <>
      <Chip
        label={getLabel()}
        onClear={period === null ? undefined : onClear}
        onPress={() => setIsOpen(true)}
        opens
        testID={testID}
      />
      {period === null ? null : (
        <View style={styles.arrows}>
          {renderArrow("previous", shiftPeriod(period, -1))}
          {renderArrow("next", shiftPeriod(period, 1))}
        </View>
      )}
      {isOpen ? (
        <PeriodSheet
          onClose={() => setIsOpen(false)}
          onPick={(picked) => {
            setIsOpen(false);
            onChange(picked);
          }}
          period={period}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ arrows: { flexDirection: "row", marginStart: "auto" } });
