import { createBlankProduct } from "@panetally/contracts/products/defaults";
import type { ProductInput } from "@panetally/contracts/products/inputs";
import { lastMeasure } from "@panetally/persistence/queries/usages";

import { useQuery } from "@/hooks/use-query";

/** A new product in the measure that was last used. Undefined until that has been read. */
export function useBlankProduct(): ProductInput | undefined {
  const { data, failed } = useQuery(lastMeasure, null);
  return data || failed ? createBlankProduct(data ?? "mm") : undefined;
}
