import type { Sizes } from "@panetally/contracts/stock/records";
import { calculateQuantity } from "@panetally/contracts/stock/sizes";
import type { NumberFields } from "@panetally/i18n/number-fields";

import type { Field } from "@/components/form/form-state";

export type MeasuredFields = {
  readonly quantity: Field<string>;
  readonly sizes: Field<Sizes | null>;
  readonly unit: string | null;
};

/** Calculates the quantity from the sizes, or clears them where they do not fit the unit. */
export function applySizes({ quantity, sizes, unit }: MeasuredFields, numbers: NumberFields): void {
  const entered = sizes.get();
  if (entered === null) return;
  const calculated = calculateQuantity(entered, unit);
  if (calculated === null) sizes.set(null);
  else quantity.set(numbers.toField(calculated, "quantity"));
}
