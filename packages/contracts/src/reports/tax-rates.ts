import * as Order from "effect/Order";

import { sumOf, type Money } from "../numbers";
import { sumGroups } from "../tax/groups";
import type { TaxGroup, TaxPart } from "../tax/records";

export type RateTotal = { readonly rate: TaxPart; readonly base: Money; readonly tax: Money };

/**
 * One total for each part of a tax, highest percent first. A typed percent counts under `taxName`, which is
 * the business's name for it. A base is repeated for each part of its tax.
 */
export function sumByRate(
  groups: ReadonlyArray<TaxGroup>,
  taxName: string | null,
): ReadonlyArray<RateTotal> {
  const partGroups = groups.flatMap(({ parts, base, taxes }) =>
    parts.map(({ name, percent }, index) => ({
      parts: [{ name: name ?? taxName, percent }],
      base,
      taxes: [taxes[index] ?? 0],
    })),
  );
  return sumGroups(partGroups)
    .flatMap(({ parts, base, taxes }) => parts.map((rate) => ({ rate, base, tax: sumOf(taxes) })))
    .filter(({ base, tax }) => base !== 0 || tax !== 0)
    .sort(
      (left, right) =>
        right.rate.percent - left.rate.percent ||
        Order.String(left.rate.name ?? "", right.rate.name ?? ""),
    );
}
