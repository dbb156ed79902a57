import { Children, createContext, type Context, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { textRoom } from "@/theme/fonts";
import { usePalette } from "@/theme/palette";

type GapProps = ViewProps & { readonly gap?: 0 | 4 | 8 | 12 | 16 | 24 };

export function Column({ gap = 8, style, ...props }: GapProps): ReactNode {
  return <View style={[{ gap }, style]} {...props} />;
}

/** Side by side, wrapping when there is no room. */
export function Inline({ gap = 8, style, ...props }: GapProps): ReactNode {
  return <View style={[styles.inline, { gap }, style]} {...props} />;
}

/** Lets buttons that share a line take the height of the tallest. */
export const SharedLineContext: Context<boolean> = createContext(false);

/** Equal shares of a line. Each takes a line of its own when it would be under `least` wide. */
export function Shares({
  least = 128,
  gap = 12,
  children,
}: GapProps & { readonly least?: number }): ReactNode {
  return (
    <View style={[styles.shares, { gap }]}>
      <SharedLineContext value>
        {Children.map(children, (child) =>
          child ? (
            <View style={[styles.share, { flexBasis: textRoom(least) }]}>{child}</View>
          ) : null,
        )}
      </SharedLineContext>
    </View>
  );
}

/** For a row that wraps. Four children then break two and two, not three and one. */
export function Pairs({ children }: { readonly children: ReactNode }): ReactNode {
  const items = Children.toArray(children);
  if (items.length !== 4) return items;
  return (
    <>
      <View style={styles.pair}>{items.slice(0, 2)}</View>
      <View style={styles.pair}>{items.slice(2)}</View>
    </>
  );
}

type SplitProps = Pick<ViewProps, "style"> & {
  readonly children: ReactNode;
  readonly end: ReactNode;
  readonly least?: number;
};

/** Words, and a figure to their right. It drops below them sooner than leave them under `least`. */
export function Split({ children, end, least = 96, style }: SplitProps): ReactNode {
  return (
    <View style={[styles.split, style]}>
      <View style={[styles.share, { flexBasis: textRoom(least) }]}>{children}</View>
      {end ? <View style={styles.end}>{end}</View> : null}
    </View>
  );
}

export function Divider(): ReactNode {
  const { hairline } = usePalette();
  return <View style={{ backgroundColor: hairline, height: 1 }} />;
}

const styles = StyleSheet.create({
  end: { alignItems: "flex-end", gap: 4, marginStart: "auto", maxWidth: "100%" },
  inline: { alignItems: "center", flexDirection: "row", flexWrap: "wrap" },
  pair: { flexDirection: "row", flexGrow: 1, flexWrap: "wrap", maxWidth: "100%" },
  share: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  shares: { flexDirection: "row", flexWrap: "wrap" },
  split: { alignItems: "center", columnGap: 12, flexDirection: "row", flexWrap: "wrap" },
});
