import { localDay } from "@panetally/contracts/days";
import type { HistoryEntry } from "@panetally/persistence/queries/stock-history";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { LedgerRow } from "@/components/ui/ledger-row";
import { dotted } from "@/components/ui/row";
import { Figure, Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";

type HistoryRowProps = { readonly entry: HistoryEntry; readonly unit: string };

function getSign(delta: number): string {
  if (delta === 0) return "±";
  return delta > 0 ? "+" : "−";
}

export function HistoryRow({ entry, unit }: HistoryRowProps): ReactNode {
  const { t, format } = useLocalizer();
  const { reason, kind, delta, unitCost, supplier, jobId, jobTitle, note } = entry;
  const isIncrease = delta > 0;
  const quantity = format.quantityOf(Math.abs(delta), unit);
  const cost = unitCost === null ? null : format.money(unitCost);
  const pricing = dotted(
    cost !== null && delta !== 0 && t("inventory.quantityAtCost", { quantity, cost }),
    supplier,
  );
  return (
    <LedgerRow
      detail={format.day(localDay(new Date(entry.createdAt)))}
      detailEnd={
        <Figure tone="neutral" variant="small">
          {t("inventory.balance", { quantity: format.quantity(entry.balance) })}
        </Figure>
      }
      onPress={jobId === null ? undefined : () => router.push(`/jobs/${jobId}`)}
      testID="row"
      title={t(
        `inventory.reason.${reason === "usage" && isIncrease ? "returned" : (kind ?? reason)}`,
      )}
      titleEnd={
        <Figure tone={isIncrease ? "success" : "default"} variant="strong">
          {kind === "costChange" ? cost : getSign(delta) + quantity}
        </Figure>
      }
    >
      {jobTitle ? (
        <View style={styles.link}>
          <Text style={styles.job} variant="small">
            {jobTitle}
          </Text>
          <Icon name="forward" size={16} tone="neutral" />
        </View>
      ) : null}
      {note ? (
        <Text tone="neutral" variant="small">
          {note}
        </Text>
      ) : null}
      {pricing ? (
        <Text tone="neutral" variant="small">
          {pricing}
        </Text>
      ) : null}
    </LedgerRow>
  );
}

const styles = StyleSheet.create({
  job: { flexShrink: 1 },
  link: { alignItems: "center", flexDirection: "row", gap: 4 },
});
