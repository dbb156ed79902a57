import { convertLength } from "@panetally/contracts/products/convert-length";
import type { Measure } from "@panetally/contracts/stock/records";
import type { NumberFields } from "@panetally/i18n/number-fields";

import type { Field } from "@/components/form/form-state";
import { confirm } from "@/components/ui/dialog";
import type { ProductValues } from "@/features/products/product-values";
import { useLocalizer } from "@/hooks/use-localizer";

/** Text that cannot be read is left as typed. */
function convertValues(
  values: ProductValues,
  measure: Measure,
  numbers: NumberFields,
): ProductValues {
  const convertText = (text: string): string => {
    const parsed = numbers.parseSide(text, values.measure);
    return parsed.ok && parsed.value !== null
      ? numbers.sideToField(convertLength(parsed.value, values.measure, measure), measure)
      : text;
  };
  return {
    ...values,
    measure,
    step: convertText(values.step),
    recipe: values.recipe.map((part) => ({
      ...part,
      lengths: part.lengths.map((length) => ({
        ...length,
        allowance: convertText(length.allowance),
      })),
    })),
  };
}

/** Returns the function that changes the product's measure. It asks first if allowances have been typed. */
export function useMeasureChange(form: Field<ProductValues>): (measure: Measure) => void {
  const { t, numbers } = useLocalizer();
  return (measure) => {
    const values = form.get();
    if (measure === values.measure) return;
    const keepNumbers = (): void => form.at("measure").set(measure);
    const lengths = values.recipe.flatMap((part) => part.lengths);
    if (lengths.every(({ allowance }) => allowance.trim() === "")) return keepNumbers();
    confirm(
      {
        title: t("products.convert.title", { measure: t(`units.measure.${measure}`) }),
        message: t(measure === "in" ? "products.convert.rounded" : "products.convert.exact"),
        action: t("products.convert.action"),
        alternative: { label: t("products.convert.keep"), onPress: keepNumbers },
      },
      () => form.set(convertValues(values, measure, numbers)),
    );
  };
}
