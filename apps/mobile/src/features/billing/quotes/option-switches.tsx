import { chooseOptions } from "@panetally/contracts/billing/quote-pricing";
import type { Quote } from "@panetally/contracts/billing/records";
import { calculateTotals, isCountedLine } from "@panetally/contracts/billing/totals";
import type { LineId } from "@panetally/contracts/ids";
import { priceOf } from "@panetally/contracts/numbers";
import type { ReactNode } from "react";

import { Rows, Section } from "@/components/ui/card";
import { SumLine } from "@/components/ui/sum-line";
import { SwitchRow } from "@/components/ui/switch-row";
import { useLocalizer } from "@/hooks/use-localizer";

export const listChosenLineIds = ({ lines }: Quote): ReadonlyArray<LineId> =>
  lines.filter((line) => line.option !== null && isCountedLine(line)).map(({ id }) => id);

type OptionSwitchesProps = {
  readonly quote: Quote;
  readonly title: string;
  readonly chosenLineIds: ReadonlyArray<LineId>;
  readonly onChange: (chosenLineIds: ReadonlyArray<LineId>) => void;
};

/** A quote's optional lines, and the total with the chosen ones. Empty for a quote without any. */
export function OptionSwitches({
  quote,
  title,
  chosenLineIds,
  onChange,
}: OptionSwitchesProps): ReactNode {
  const { t, format } = useLocalizer();
  const options = quote.lines.filter(({ option }) => option !== null);
  if (options.length === 0) return null;
  const { total } = calculateTotals({ ...quote, lines: chooseOptions(quote.lines, chosenLineIds) });
  return (
    <Section title={title}>
      <Rows>
        {options.map(({ id, description, quantity, unitPrice }) => (
          <SwitchRow
            details={[format.money(priceOf(quantity, unitPrice))]}
            key={id}
            onChange={(isChosen) =>
              onChange(
                isChosen ? [...chosenLineIds, id] : chosenLineIds.filter((other) => other !== id),
              )
            }
            testID="field-option"
            title={description}
            value={chosenLineIds.includes(id)}
          />
        ))}
      </Rows>
      <SumLine
        label={t("document.total")}
        name="acceptedTotal"
        value={format.money(total)}
        variant="result"
      />
    </Section>
  );
}
