import { priceOf, type Money, type Quantity } from "@panetally/contracts/numbers";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Split } from "@/components/ui/layout";
import { Press } from "@/components/ui/press";
import { Amount, Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { GUTTER } from "@/theme/tokens";

type LedgerRowProps = {
  readonly title: string;
  readonly titleEnd?: ReactNode;
  readonly detail: string;
  readonly detailEnd: ReactNode;
  readonly children?: ReactNode;
  readonly onPress?: () => void;
  readonly testID?: string;
};

/** Each line has its own end, so that a long figure never squeezes a name, its sizes or a note. */
export function LedgerRow({
  title,
  titleEnd,
  detail,
  detailEnd,
  children,
  ...frame
}: LedgerRowProps): ReactNode {
  const Frame = frame.onPress ? Press : View;
  return (
    <Frame style={styles.row} {...frame}>
      <Split end={titleEnd}>
        <Text variant="strong">{title}</Text>
      </Split>
      <Split end={detailEnd}>
        <Text tone="neutral" variant="small">
          {detail}
        </Text>
      </Split>
      {children}
    </Frame>
  );
}

type PricedRowProps = Omit<LedgerRowProps, "detail" | "detailEnd"> & {
  readonly amount: { readonly quantity: Quantity; readonly unit: string | null };
  readonly each: Money;
};

/** So much at a price each, and what that comes to. */
export function PricedRow({ amount: { quantity, unit }, each, ...row }: PricedRowProps): ReactNode {
  const { t, format } = useLocalizer();
  return (
    <LedgerRow
      detail={t("inventory.quantityAtCost", {
        quantity: format.quantityOf(quantity, unit),
        cost: format.money(each),
      })}
      detailEnd={<Amount value={priceOf(quantity, each)} />}
      {...row}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: GUTTER, paddingVertical: 12 } });
