import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Press } from "@/components/ui/press";
import { Figure, Text } from "@/components/ui/text";
import { textRoom } from "@/theme/fonts";
import type { Ink } from "@/theme/palette";
import { GUTTER } from "@/theme/tokens";
import { textWidth, useFittingVariant } from "@/theme/typography";

export type Tile = {
  readonly label: string;
  readonly value: string;
  /** The figure's test id is `figure-<name>`. */
  readonly name: string;
  readonly tone?: Ink;
  readonly onPress?: () => void;
};

const PADDING = 34;

/** Figures side by side. A long amount gives each a line of its own, so that none is cut. */
export function Tiles({ tiles }: { readonly tiles: ReadonlyArray<Tile> }): ReactNode {
  const longest = Math.max(...tiles.map(({ value }) => value.length));
  const largest = tiles.length === 1 || longest <= 9 ? "title" : "heading";
  const variant = useFittingVariant(largest, longest, 2 * GUTTER + PADDING);
  const room = textRoom(Math.max(96, textWidth(longest, variant)));
  const share = [styles.share, { flexBasis: PADDING + room }];
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, value, name, tone, onPress }) => {
        const card = (
          <Card style={styles.tile}>
            <Text tone="neutral" variant="small">
              {label}
            </Text>
            <Figure testID={`figure-${name}`} tone={tone} variant={variant}>
              {value}
            </Figure>
          </Card>
        );
        return onPress ? (
          <Press key={name} onPress={onPress} style={share}>
            {card}
          </Press>
        ) : (
          <View key={name} style={share}>
            {card}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  share: { flexGrow: 1, flexShrink: 1 },
  tile: { flexGrow: 1, gap: 0, justifyContent: "space-between", paddingVertical: 12 },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
