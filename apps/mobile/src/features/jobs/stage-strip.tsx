import type { JobStanding } from "@panetally/contracts/jobs/next-step";
import { stagesOf } from "@panetally/contracts/jobs/stages";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { textRoom } from "@/theme/fonts";
import { usePalette } from "@/theme/palette";
import { radii } from "@/theme/tokens";

/** Quote, Work, Invoice, Paid: how far a job has come. */
export function StageStrip({ standing }: { readonly standing: JobStanding }): ReactNode {
  const { t } = useLocalizer();
  const { hairline, ink, outline, text } = usePalette();
  const dots = {
    done: { backgroundColor: ink.success, borderColor: ink.success },
    current: { borderColor: text, borderWidth: 7 },
    ahead: { borderColor: outline },
    skipped: { borderColor: hairline },
  };
  const stages = stagesOf(standing);
  return (
    <View style={styles.strip}>
      {stages.map(({ stage, state }, index) => (
        <View
          accessible
          aria-label={t(`jobs.stageStates.${state}`, { stage: t(`jobs.stages.${stage}`) })}
          key={stage}
          role="img"
          style={[styles.stage, { flexBasis: textRoom(62) }]}
          testID={`stage-${stage}-${state}`}
        >
          <View style={styles.track}>
            <View style={[styles.link, index > 0 && { backgroundColor: hairline }]} />
            <View style={[styles.dot, dots[state]]}>
              {state === "done" ? <Icon name="tick" size={16} tone="inverse" /> : null}
              {state === "skipped" ? <Icon name="minus" size={16} tone="neutral" /> : null}
            </View>
            <View
              style={[styles.link, index < stages.length - 1 && { backgroundColor: hairline }]}
            />
          </View>
          <Text
            style={styles.label}
            tone={state === "current" ? "default" : "neutral"}
            variant="captionStrong"
          >
            {t(`jobs.stages.${stage}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    alignItems: "center",
    borderRadius: radii.round,
    borderWidth: 2,
    height: 24,
    justifyContent: "center",
    width: 24,
  },
  label: { textAlign: "center" },
  link: { flex: 1, height: 2 },
  stage: { flexGrow: 1, gap: 4 },
  strip: { flexDirection: "row", flexWrap: "wrap", rowGap: 8 },
  track: { alignItems: "center", flexDirection: "row", gap: 4 },
});
