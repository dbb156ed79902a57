import { COUNTED, type RecordCounts } from "@panetally/contracts/backup/format";
import type { CheckedBackup } from "@panetally/services/backup/inspect-backup";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Dialog } from "@/components/ui/dialog";
import { Column } from "@/components/ui/layout";
import { Figure, Text } from "@/components/ui/text";
import type { Answers } from "@/features/backup/use-long-task";
import { useLocalizer } from "@/hooks/use-localizer";
import { textRoom } from "@/theme/fonts";

type RestoreDialogProps = Answers & {
  readonly backup: CheckedBackup;
  readonly onDevice: RecordCounts | null;
};

export function RestoreDialog({ backup, onDevice, ...answers }: RestoreDialogProps): ReactNode {
  const { t, format } = useLocalizer();
  const time = format.moment(backup.exportedAt);
  const losesRecords = COUNTED.some((entity) => onDevice !== null && onDevice[entity] > 0);
  const heading = { role: "columnheader", tone: "neutral", variant: "caption" } as const;
  const count = { role: "cell", style: styles.count, variant: "small" } as const;
  return (
    <Dialog
      action={t("backup.confirm.action")}
      message={t(onDevice ? "backup.confirm.replaces" : "backup.confirm.rescues", { time })}
      title={t("backup.confirm.title")}
      variant={losesRecords ? "danger" : "filled"}
      {...answers}
    >
      <Column gap={4} role="table">
        <View role="row" style={styles.row}>
          <Text {...heading} style={styles.name}>
            {t("backup.confirm.records")}
          </Text>
          {onDevice ? (
            <Text {...heading} style={styles.count}>
              {t("backup.confirm.onDevice")}
            </Text>
          ) : null}
          <Text {...heading} style={styles.count}>
            {t("backup.confirm.inBackup")}
          </Text>
        </View>
        {COUNTED.map((entity) => (
          <View key={entity} role="row" style={styles.row}>
            <Text role="rowheader" style={styles.name} variant="small">
              {t(`backup.counted.${entity}`)}
            </Text>
            {onDevice ? (
              <Figure {...count} testID={`onDevice-${entity}`} tone="neutral">
                {format.count(onDevice[entity])}
              </Figure>
            ) : null}
            <Figure {...count} testID={`inBackup-${entity}`} variant="label">
              {format.count(backup.lists[entity].length)}
            </Figure>
          </View>
        ))}
      </Column>
      {backup.lostPhotos > 0 ? (
        <Banner
          message={t("backup.confirm.lostPhotos", { count: backup.lostPhotos })}
          tone="warning"
        />
      ) : null}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  count: { flexBasis: textRoom(56), flexGrow: 1, textAlign: "right" },
  name: { flexBasis: textRoom(80), flexGrow: 1 },
  row: { alignItems: "flex-end", columnGap: 8, flexDirection: "row", flexWrap: "wrap" },
});
