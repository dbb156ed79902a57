import { localDay } from "@panetally/contracts/days";
import type { HistoryEntry } from "@panetally/persistence/queries/stock-history";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Row } from "@/components/ui/row";
import { Figure } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";

type HistoryRowProps = { readonly entry: HistoryEntry; readonly unit: string };

export function HistoryRow({ entry, unit }: HistoryRowProps): ReactNode {
  const { t, format } = useLocalizer();
  const { reason, delta, jobId } = entry;
  const cameIn = delta > 0;
  return (
    <Row
      details={[entry.jobTitle, entry.note, format.day(localDay(new Date(entry.createdAt)))]}
      end={
        <>
          <Figure tone={cameIn ? "success" : "default"} variant="strong">
            {`${cameIn ? "+" : "−"}${format.quantityOf(Math.abs(delta), unit)}`}
          </Figure>
          <Figure tone="neutral" variant="small">
            {t("inventory.balance", { quantity: format.quantity(entry.balance) })}
          </Figure>
        </>
      }
      // As wide as a chevron, so that the figures line up whether or not a row opens a job.
      mark={jobId === null ? <View style={styles.gap} /> : undefined}
      onPress={jobId === null ? undefined : () => router.push(`/jobs/${jobId}`)}
      testID="row"
      title={t(`inventory.reason.${reason === "usage" && cameIn ? "returned" : reason}`)}
    />
  );
}

const styles = StyleSheet.create({ gap: { width: 16 } });
