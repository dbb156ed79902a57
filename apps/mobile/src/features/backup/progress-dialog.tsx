import { THOUSANDTHS } from "@panetally/contracts/numbers";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Backdrop } from "@/components/ui/backdrop";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DialogArea } from "@/components/ui/dialog";
import { Split } from "@/components/ui/layout";
import { Overlay } from "@/components/ui/overlay";
import { Figure, Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePalette } from "@/theme/palette";
import { radii } from "@/theme/tokens";

export type Progress = {
  readonly work: "backingUp" | "checking" | "restoring";
  readonly percent: number;
  readonly onCancel: () => void;
};

/** A stray tap beside it does not cancel work that may have taken minutes. */
export function ProgressDialog({ work, percent, onCancel }: Progress): ReactNode {
  const { t, format } = useLocalizer();
  const { hairline, text } = usePalette();
  const title = t(`backup.working.${work}`);
  return (
    <Overlay isAppModal label={title} onDismiss={onCancel}>
      <Backdrop onPress={() => {}} />
      <DialogArea>
        <Card style={styles.card}>
          <Split end={<Figure tone="neutral">{format.percent(percent * THOUSANDTHS)}</Figure>}>
            <Text aria-level={2} role="heading" variant="heading">
              {title}
            </Text>
          </Split>
          <View
            accessible
            aria-label={title}
            aria-valuemax={100}
            aria-valuemin={0}
            aria-valuenow={percent}
            role="progressbar"
            style={[styles.bar, { backgroundColor: hairline }]}
          >
            <View style={[styles.bar, { backgroundColor: text, width: `${percent}%` }]} />
          </View>
          <Text tone="neutral" variant="small">
            {t("backup.keepOpen")}
          </Text>
          <Button label={t("common.cancel")} onPress={onCancel} testID="cancel" />
        </Card>
      </DialogArea>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.round, height: 8 },
  card: { borderRadius: radii.sheet, gap: 16, maxWidth: 400, padding: 20, width: "100%" },
});
