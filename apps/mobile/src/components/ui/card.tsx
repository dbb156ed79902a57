import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { Column, Divider, Split } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { usePalette } from "@/theme/palette";
import { GUTTER, radii } from "@/theme/tokens";

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { card, hairline } = usePalette();
  return (
    <View
      style={[styles.card, { backgroundColor: card, borderColor: hairline }, style]}
      {...props}
    />
  );
}

/** Rows in one bordered card, with a line between them. */
export function Rows({ children }: { readonly children: ReactNode }): ReactNode {
  return (
    <Card style={styles.rows}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 ? <Divider /> : null}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

type SectionProps = {
  readonly title: string;
  readonly end?: ReactNode;
  readonly children?: ReactNode;
};

export function Section({ title, end, children }: SectionProps): ReactNode {
  return (
    <Column>
      <Split end={end}>
        <Text aria-level={2} role="heading" tone="neutral" variant="label">
          {title}
        </Text>
      </Split>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    borderCurve: "continuous",
    borderRadius: radii.card,
    borderWidth: 1,
    gap: 12,
    padding: GUTTER,
  },
  rows: { gap: 0, overflow: "hidden", padding: 0 },
});
