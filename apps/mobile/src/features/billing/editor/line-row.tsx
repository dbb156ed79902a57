import { isCountedLine } from "@panetally/contracts/billing/totals";
import { describeTax } from "@panetally/i18n/tax-text";
import { memo, useEffect, type ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { useSought, useValue } from "@/components/form/use-field";
import { Icon } from "@/components/ui/icon";
import { LedgerRow } from "@/components/ui/ledger-row";
import { dotted } from "@/components/ui/row";
import { FittedFigure } from "@/components/ui/text";
import type { LineValues } from "@/features/billing/editor/document-values";
import { liveLineAmount, parseLine, shownAmount } from "@/features/billing/editor/live-totals";
import { useLocalizer } from "@/hooks/use-localizer";

type LineRowProps = {
  readonly field: Field<LineValues>;
  readonly index: number;
  readonly onOpen: (key: number) => void;
};

/** A line that is not being edited. It opens by itself when a refused save points at it. */
export const LineRow: (props: LineRowProps) => ReactNode = memo(function LineRow({
  field,
  index,
  onOpen,
}: LineRowProps) {
  const localizer = useLocalizer();
  const { t, format, numbers } = localizer;
  const line = useValue(field);
  const sought = useSought(field);
  useEffect(() => {
    if (sought) onOpen(line.key);
  }, [sought, onOpen, line.key]);

  const priced = parseLine(line, numbers);
  return (
    <LedgerRow
      detail={dotted(
        priced &&
          t("inventory.quantityAtCost", {
            quantity: format.quantityOf(priced.quantity, line.unit),
            cost: format.money(priced.unitPrice),
          }),
        priced?.taxParts && describeTax(priced.taxParts, null, localizer),
        line.option !== null && t(`billing.editor.optionStates.${line.option}`),
      )}
      detailEnd={
        <FittedFigure
          beside={36}
          testID="figure-lineAmount"
          tone={isCountedLine(line) ? "default" : "neutral"}
          variant="strong"
        >
          {shownAmount(liveLineAmount(line, numbers), localizer)}
        </FittedFigure>
      }
      titleEnd={<Icon name="down" size={16} tone="neutral" />}
      onPress={() => onOpen(line.key)}
      testID="folded-line"
      title={
        line.description.trim() || t("billing.editor.line", { position: format.count(index + 1) })
      }
    />
  );
});
