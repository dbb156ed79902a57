import type { Percent } from "@panetally/contracts/numbers";
import { sumTaxPercents } from "@panetally/contracts/tax/rates";
import { getDefaultPurchaseTax } from "@panetally/services/settings/purchase-tax";

import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

const MAX_PERCENT_COUNT = 4;

/** The rates that the business charges, which its suppliers are likely to charge too. The default is first. */
export function useTaxPercents(): ReadonlyArray<Percent> {
  const { defaultTaxPercent, taxes } = useSettings();
  return [...new Set([defaultTaxPercent, ...taxes.map(sumTaxPercents)])]
    .filter((percent) => percent > 0)
    .slice(0, MAX_PERCENT_COUNT);
}

export function useInitialPurchaseTax(): string {
  return useLocalizer().numbers.toField(getDefaultPurchaseTax(useSettings()) || null, "percent");
}
