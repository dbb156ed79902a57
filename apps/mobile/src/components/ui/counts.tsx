import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { textRoom } from "@/theme/fonts";

import { Card } from "./card";
import { Pairs } from "./layout";
import { Press } from "./press";
import { Figure, Text } from "./text";
import type { Tile } from "./tile";

const MIN_CELL_WIDTH = 64;

/** Small figures on one line of a card. They wrap when their labels need the room. */
export function Counts({
  counts,
}: {
  readonly counts: ReadonlyArray<Omit<Tile, "tone">>;
}): ReactNode {
  return (
    <Card style={styles.card}>
      <Pairs>
        {counts.map(({ name, label, value, onPress }) => {
          const style = [styles.cell, { minWidth: textRoom(MIN_CELL_WIDTH) }];
          const content = (
            <>
              <Figure testID={`figure-${name}`} variant="heading">
                {value}
              </Figure>
              <Text style={styles.label} tone="neutral" variant="caption">
                {label}
              </Text>
            </>
          );
          return onPress ? (
            <Press key={name} onPress={onPress} style={style}>
              {content}
            </Press>
          ) : (
            <View key={name} style={style}>
              {content}
            </View>
          );
        })}
      </Pairs>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", gap: 0, overflow: "hidden", padding: 0 },
  cell: {
    alignItems: "center",
    flexGrow: 1,
    maxWidth: "100%",
    paddingHorizontal: 4,
    paddingVertical: 12,
  },
  label: { textAlign: "center" },
});
