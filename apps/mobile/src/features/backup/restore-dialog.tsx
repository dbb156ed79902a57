import { COUNTED, type RecordCounts } from "@panetally/contracts/backup/format";
import type { DeviceState } from "@panetally/contracts/settings/records";
import type { RestorePreview } from "@panetally/services/backup/restore/stage-backup";
import { RETENTION_DAYS } from "@panetally/services/databases/retention";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Dialog } from "@/components/ui/dialog";
import { Column } from "@/components/ui/layout";
import { Figure, Text } from "@/components/ui/text";
import { describePendingParts } from "@/features/backup/describe-parts";
import { UnsavedChangesBanner } from "@/features/backup/unsaved-changes-banner";
import type { Answers } from "@/features/backup/use-question";
import { useLocalizer } from "@/hooks/use-localizer";
import { textRoom } from "@/theme/fonts";

export type DeviceSummary = DeviceState & { readonly counts: RecordCounts };

type RestoreDialogProps = Answers & {
  readonly preview: RestorePreview;
  /** Null if the records on the device cannot be read. */
  readonly device: DeviceSummary | null;
};

export function RestoreDialog({ preview, device, ...answers }: RestoreDialogProps): ReactNode {
  const { t, format } = useLocalizer();
  const time = format.moment(preview.exportedAt);
  const onDevice = device?.counts ?? null;
  const lastBackupAt = device?.lastBackupAt ?? preview.exportedAt;
  const losesRecords = COUNTED.some((entity) => onDevice !== null && onDevice[entity] > 0);
  const heading = { role: "columnheader", tone: "neutral", variant: "caption" } as const;
  const count = { role: "cell", style: styles.count, variant: "small" } as const;
  return (
    <Dialog
      action={t("backup.confirm.action")}
      message={t(onDevice ? "backup.confirm.replaces" : "backup.confirm.rescues", {
        time,
        days: RETENTION_DAYS,
      })}
      title={t("backup.confirm.title")}
      variant={losesRecords ? "danger" : "filled"}
      {...answers}
    >
      <UnsavedChangesBanner count={device?.changeCount} />
      {lastBackupAt > preview.exportedAt ? (
        <Banner
          message={t("backup.confirm.newerBackup", { time: format.moment(lastBackupAt) })}
          tone="warning"
        />
      ) : null}
      {preview.lostPhotoCount > 0 ? (
        <Banner
          detail={t("backup.confirm.lostPhotosHint")}
          message={t("backup.confirm.lostPhotos", { count: preview.lostPhotoCount })}
          tone="warning"
        />
      ) : null}
      {preview.pendingParts.length > 0 ? (
        <Banner
          detail={t("backup.confirm.partsLater")}
          icon="photo"
          message={describePendingParts(preview.pendingParts, { t, format })}
        />
      ) : null}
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
              {format.count(preview.counts[entity])}
            </Figure>
          </View>
        ))}
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  count: { flexBasis: textRoom(56), flexGrow: 1, textAlign: "right" },
  name: { flexBasis: textRoom(80), flexGrow: 1 },
  row: { alignItems: "flex-end", columnGap: 8, flexDirection: "row", flexWrap: "wrap" },
});
