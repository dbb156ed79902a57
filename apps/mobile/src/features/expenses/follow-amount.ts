import { sumOf } from "@panetally/contracts/numbers";
import type { Money, Percent } from "@panetally/contracts/numbers";
import { applyTax } from "@panetally/contracts/tax/groups";
import { createUnnamedTax } from "@panetally/contracts/tax/rates";
import type { NumberFields } from "@panetally/i18n/number-fields";

import type { Field } from "@/components/form/form-state";
import { parseOrZero } from "@/components/form/use-typed-number";

type TaxFields = {
  readonly field: Field<string>;
  readonly amountField: Field<string>;
  readonly percents: ReadonlyArray<Percent>;
  readonly numbers: NumberFields;
};

export const calculateIncludedTax = (amount: Money, percent: Percent): Money =>
  sumOf(applyTax(createUnnamedTax(percent), amount, true).taxes);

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
    if (field.get() !== lastTax) followedPercent = findPercent();
    else if (readAmount() !== lastAmount && followedPercent !== undefined) {
      lastAmount = readAmount();
      lastTax = numbers.toField(calculateIncludedTax(lastAmount, followedPercent), "money");
      field.set(lastTax);
    }
    lastAmount = readAmount();
    lastTax = field.get();
  });
}
