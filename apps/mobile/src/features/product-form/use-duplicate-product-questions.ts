import type { ProductInput } from "@panetally/contracts/products/inputs";
import { describePrice } from "@panetally/i18n/product-text";
import { productWithName } from "@panetally/persistence/queries/products";

import { createSaveQuestion, type InputQuestion } from "@/components/form/questions";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";

/** Returns the function that queries a product's name if another product already has it. */
export function useDuplicateProductQuestions(): (
  product: ProductInput,
) => Promise<ReadonlyArray<InputQuestion>> {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { read } = useDatabase();

  return async ({ id, name }) => {
    // If the database cannot be read, the save that follows reports it.
    const other = await read(productWithName, { name, excludedId: id ?? "" }).catch(() => null);
    if (other === null) return [];
    return [
      createSaveQuestion(
        t("inventory.duplicate.title", { name: other.name }),
        t("products.duplicateName", { price: describePrice(other, localizer) }),
        localizer,
      ),
    ];
  };
}
