import { isChargedBySize } from "@panetally/contracts/products/defaults";
import { ProductInput } from "@panetally/contracts/products/inputs";
import type { Product } from "@panetally/contracts/products/records";
import { saveProduct } from "@panetally/services/products/products";
import type { ReactNode } from "react";

import { FormSheet } from "@/components/form/form-sheet";
import { usePicked } from "@/components/form/use-field";
import { useForm } from "@/components/form/use-form";
import { ChargingFields, MeasureField, PriceFields } from "@/features/product-form/price-fields";
import { parsePriceValues, toPriceValues } from "@/features/product-form/price-values";
import { useBlankProduct } from "@/features/product-form/use-blank-product";
import { useDuplicateProductQuestions } from "@/features/product-form/use-duplicate-product-questions";
import { useLocalizer } from "@/hooks/use-localizer";

type ProductSheetProps = {
  /** Fields that the sheet does not show are saved as they are. */
  readonly initial: Partial<Product>;
  /** The caller closes the sheet. */
  readonly onSaved: (product: Product) => void;
  readonly onClose: () => void;
};

function ProductSheetForm({
  product,
  onSaved,
  onClose,
}: Omit<ProductSheetProps, "initial"> & { readonly product: ProductInput }): ReactNode {
  const { t, numbers } = useLocalizer();
  const form = useForm({
    initial: toPriceValues(product, numbers),
    schema: ProductInput,
    toInput: (values, number) => ({ ...product, ...parsePriceValues(values, number) }),
    listQuestions: useDuplicateProductQuestions(),
    save: saveProduct,
    onSaved: (saved) => onSaved(saved),
  });
  const hasCharging = usePicked(form.at("unit"), isChargedBySize);
  return (
    <FormSheet form={form} onClose={onClose} title={t("products.add")}>
      <PriceFields form={form} />
      {hasCharging ? (
        <>
          <MeasureField
            field={form.at("measure")}
            onChange={(measure) => form.at("measure").set(measure)}
          />
          <ChargingFields form={form} />
        </>
      ) : null}
    </FormSheet>
  );
}

/** The short form for a new product. */
export function ProductSheet({ initial, ...sheet }: ProductSheetProps): ReactNode {
  const blankProduct = useBlankProduct();
  return blankProduct ? (
    <ProductSheetForm product={{ ...blankProduct, ...initial }} {...sheet} />
  ) : null;
}
