import { THOUSANDTHS } from "@panetally/contracts/numbers";
import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Backdrop } from "@/components/ui/backdrop";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DialogArea } from "@/components/ui/dialog";
import { Split } from "@/components/ui/layout";
import { Overlay } from "@/components/ui/overlay";
import { Spinner } from "@/components/ui/spinner";
import { Figure, Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePalette } from "@/theme/palette";
import { radii } from "@/theme/tokens";

export type Progress = {
  readonly work:
    | "backingUp"
    | "checking"
    | "restoring"
    | "resetting"
    | "exporting"
    | "addingPhoto"
    | "reading"
    | "importing"
    | "upgrading";
  readonly percent?: number;
  readonly onCancel?: () => void;
};

const ignorePress = (): void => {};

function ProgressBar({
  label,
  percent,
}: {
  readonly label: string;
  readonly percent: number;
}): ReactNode {
  const { hairline, text } = usePalette();
  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      role="progressbar"
      style={[styles.bar, { backgroundColor: hairline }]}
    >
      <View style={[styles.bar, { backgroundColor: text, width: `${percent}%` }]} />
    </View>
  );
}

/** A stray tap beside it does not cancel work that may have taken minutes. */
export function ProgressDialog({ work, percent, onCancel }: Progress): ReactNode {
  const { t, format } = useLocalizer();
  // Android stops JavaScript timers, and so the work, when the screen sleeps.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const title = t(`backup.working.${work}`);
  const indicator =
    percent === undefined ? (
      <Spinner />
    ) : (
      <Figure tone="neutral">{format.percent(percent * THOUSANDTHS)}</Figure>
    );
  return (
    <Overlay isAppModal label={title} onDismiss={onCancel ?? ignorePress}>
      <Backdrop onPress={ignorePress} />
      <DialogArea>
        <Card style={styles.card}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
            tabIndex={0}
          >
            <Split end={indicator}>
              <Text aria-level={2} role="heading" variant="heading">
                {title}
              </Text>
            </Split>
            {percent === undefined ? null : <ProgressBar label={title} percent={percent} />}
            <Text tone="neutral" variant="small">
              {t("backup.keepOpen")}
            </Text>
            {onCancel && <Button label={t("common.cancel")} onPress={onCancel} testID="cancel" />}
          </ScrollView>
        </Card>
      </DialogArea>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.round, height: 8 },
  card: { borderRadius: radii.sheet, flexShrink: 1, maxWidth: 400, padding: 0, width: "100%" },
  content: { gap: 16, padding: 20 },
});
