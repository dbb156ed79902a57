import type { Percent } from "@panetally/contracts/numbers";
import { calculateIncludedTax } from "@panetally/contracts/tax/groups";
import type { NumberFields } from "@panetally/i18n/number-fields";

import type { Field } from "@/components/form/form-state";
import { parseOrZero } from "@/components/form/use-typed-number";

type TaxFields = {
  readonly field: Field<string>;
  readonly amountField: Field<string>;
  readonly percents: ReadonlyArray<Percent>;
  readonly numbers: NumberFields;
};

/** Recalculates a tax that is one of `percents` whenever the amount changes, and leaves any other. Returns the unsubscribe function. */
export function followAmount({ field, amountField, percents, numbers }: TaxFields): () => void {
  const readAmount = () => parseOrZero(amountField.get(), "money", numbers);
  function findPercent(): Percent | undefined {
    const tax = parseOrZero(field.get(), "money", numbers);
    return percents.find(
      (percent) => tax > 0 && calculateIncludedTax(readAmount(), percent) === tax,
    );
  }

  let lastAmount = readAmount();
  let lastTax = field.get();
  let followedPercent = findPercent();
  return field.state.subscribe(() => {
    const isTaxTyped = field.get() !== lastTax;
    const isAmountChanged = readAmount() !== lastAmount;
    lastAmount = readAmount();
    lastTax = field.get();
    if (isTaxTyped) followedPercent = findPercent();
    if (!isAmountChanged || followedPercent === undefined) return;

    // Stored first, because `set` calls this listener again.
    lastTax = numbers.toField(calculateIncludedTax(lastAmount, followedPercent), "money");
    field.set(lastTax);
  });
}
