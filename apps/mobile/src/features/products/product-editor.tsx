import { isChargedBySize } from "@panetally/contracts/products/defaults";
import { ProductInput } from "@panetally/contracts/products/inputs";
import { saveProduct } from "@panetally/services/products/products";
import type { ReactNode } from "react";

import { FormScreen } from "@/components/form/form-screen";
import { MoreFields } from "@/components/form/more-fields";
import { NumberField } from "@/components/form/number-field";
import { TaxField } from "@/components/form/tax-field";
import { TextField } from "@/components/form/text-field";
import { usePicked } from "@/components/form/use-field";
import { useForm } from "@/components/form/use-form";
import type { HeaderProps } from "@/components/ui/screen";
import { StyleField } from "@/features/drawings/style-field";
import { ChargingFields, MeasureField, PriceFields } from "@/features/product-form/price-fields";
import { useDuplicateProductQuestions } from "@/features/product-form/use-duplicate-product-questions";
import {
  getProductFieldPath,
  parseProductValues,
  toProductValues,
} from "@/features/products/product-values";
import { RecipeSection } from "@/features/products/recipe-section";
import { useMeasureChange } from "@/features/products/use-measure-change";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";
import { goBack } from "@/lib/go-back";
import { toast } from "@/lib/toast-queue";

export function ProductEditor({
  product,
  ...header
}: HeaderProps & { readonly product: ProductInput }): ReactNode {
  const { t, numbers } = useLocalizer();
  const { lineCodeLabel } = useSettings().pageOptions;
  const listDuplicateQuestions = useDuplicateProductQuestions();
  const form = useForm({
    initial: toProductValues(product, numbers),
    schema: ProductInput,
    toInput: (values, number) => ({ ...parseProductValues(values, number), id: product.id }),
    getFieldPath: getProductFieldPath,
    listQuestions: (input) =>
      input.id !== null && input.name === product.name ? [] : listDuplicateQuestions(input),
    save: saveProduct,
    onSaved: () => {
      toast(t("common.saved"));
      goBack("/more/products");
    },
  });
  const changeMeasure = useMeasureChange(form);
  const hasCharging = usePicked(form.at("unit"), isChargedBySize);
  const hasRecipe = usePicked(form.at("recipe"), ({ length }) => length > 0);
  const hasDetails = [product.unitCost, product.style, product.code, product.taxParts].some(
    (value) => value !== null,
  );

  return (
    <FormScreen form={form} {...header}>
      <PriceFields form={form} />
      {hasCharging || hasRecipe ? (
        <MeasureField field={form.at("measure")} onChange={changeMeasure} />
      ) : null}
      {hasCharging ? <ChargingFields form={form} /> : null}
      <RecipeSection form={form} />
      <MoreFields isExpanded={hasDetails} label={t("products.details")} testID="action-moreDetails">
        {hasRecipe ? null : (
          <NumberField
            field={form.at("unitCost")}
            hint={t("products.costHint")}
            kind="money"
            label={t("products.cost")}
          />
        )}
        <StyleField field={form.at("style")} hint={t("products.styleHint")} isOptional />
        <TextField
          content="code"
          field={form.at("code")}
          label={lineCodeLabel ?? t("document.code")}
        />
        <TaxField
          hint={t("products.taxHint")}
          label={t("billing.editor.taxPercent")}
          parts={form.at("taxParts")}
          percent={form.at("taxPercent")}
        />
      </MoreFields>
    </FormScreen>
  );
}
