import type { Material } from "@panetally/contracts/stock/records";
import { applyStockDelta } from "@panetally/contracts/stock/value";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { FormActionsProps } from "@/components/form/form-actions";
import { Banner } from "@/components/ui/banner";
import { Column, Inline, Split } from "@/components/ui/layout";
import { FittedFigure, Text } from "@/components/ui/text";
import { StockBadge } from "@/features/inventory/stock-badge";
import { useLocalizer } from "@/hooks/use-localizer";
import { usePalette } from "@/theme/palette";
import { radii } from "@/theme/tokens";

export type ForecastLineProps = {
  readonly name: string;
  readonly label: string;
  readonly value: string;
  readonly badge?: ReactNode;
};

function ForecastLine({ name, label, value, badge }: ForecastLineProps): ReactNode {
  return (
    <Split
      end={
        <Inline style={styles.value}>
          {badge}
          <FittedFigure testID={`figure-${name}`} variant="strong">
            {value}
          </FittedFigure>
        </Inline>
      }
    >
      <Text tone="neutral" variant="small">
        {label}
      </Text>
    </Split>
  );
}

type StockForecastProps = {
  readonly material: Material;
  readonly delta: number;
  /** Shown above the stock that is left. */
  readonly lines: ReadonlyArray<ForecastLineProps>;
};

/** What saving would leave in stock, or how much is missing. */
export function StockForecast({ material, delta, lines }: StockForecastProps): ReactNode {
  const { t, format } = useLocalizer();
  const { quiet } = usePalette();
  const after = applyStockDelta(material, delta);
  if (after.quantity < 0) {
    const message = t("errors.notEnoughStock", {
      available: format.quantityOf(material.quantity, material.unit),
      short: format.quantityOf(-after.quantity, material.unit),
    });
    return <Banner message={message} testID="error" tone="danger" />;
  }
  return (
    <Column gap={4} style={[styles.panel, { backgroundColor: quiet }]}>
      {lines.map((line) => (
        <ForecastLine key={line.name} {...line} />
      ))}
      <ForecastLine
        badge={<StockBadge material={after} />}
        label={t("inventory.stockAfter")}
        name="stockAfter"
        value={format.quantityOf(after.quantity, after.unit)}
      />
    </Column>
  );
}

/** The forecast already says that stock is short, and stops saying so once that is mended. */
export const withoutShortage = (form: FormActionsProps["form"]): FormActionsProps["form"] =>
  form.failure?._tag === "NotEnoughStock" ? { ...form, failure: null } : form;

const styles = StyleSheet.create({
  panel: { borderRadius: radii.control, padding: 12 },
  value: { justifyContent: "flex-end", maxWidth: "100%" },
});
