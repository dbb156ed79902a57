import type { Product } from "@panetally/contracts/products/records";
import { useState, type ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { ActionSheet } from "@/components/ui/action-sheet";
import type { DocumentValues, LineValues } from "@/features/billing/editor/document-values";
import { getPriceTerms, toProductFields } from "@/features/billing/editor/product-lines";
import { ProductPicker } from "@/features/product-form/product-picker";
import { ProductSheet } from "@/features/product-form/product-sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";
import { toast } from "@/lib/toast-queue";

type LineMenuProps = {
  readonly form: Field<DocumentValues>;
  readonly field: Field<LineValues>;
  readonly title: string;
  readonly allowsOptions: boolean;
  readonly onDuplicate: () => void;
  readonly onPickProduct: (product: Product) => void;
  readonly onClose: () => void;
};

/** The rarer things that can be done with a line. */
export function LineMenu({
  form,
  field,
  allowsOptions,
  onDuplicate,
  onPickProduct,
  ...sheet
}: LineMenuProps): ReactNode {
  const { t, numbers } = useLocalizer();
  const line = useValue(field);
  const settings = useSettings();
  const { lineCodeLabel } = settings.pageOptions;
  const [openSheet, setOpenSheet] = useState<"picker" | "product" | null>(null);
  const toggleOwnTax = (): void => {
    const { taxPercent, taxParts } = form.get();
    field.set({ ...line, hasOwnTax: !line.hasOwnTax, lineTaxPercent: taxPercent, taxParts });
  };
  if (openSheet === "picker") {
    return (
      <ProductPicker
        chosenId={null}
        onClose={sheet.onClose}
        onPick={(product) => product && onPickProduct(product)}
      />
    );
  }
  if (openSheet === "product") {
    return (
      <ProductSheet
        initial={toProductFields(line, getPriceTerms(form.get(), settings, numbers), numbers)}
        onClose={sheet.onClose}
        onSaved={(product) => {
          sheet.onClose();
          onPickProduct(product);
          toast(t("survey.line.added"));
        }}
      />
    );
  }
  return (
    <ActionSheet
      actions={[
        {
          icon: "search",
          title: t("survey.line.fromPriceList"),
          opensSheet: true,
          onPress: () => setOpenSheet("picker"),
          testID: "action-pickProduct",
        },
        line.description.trim() !== "" && {
          icon: "add",
          title: t("survey.line.addToPriceList"),
          opensSheet: true,
          onPress: () => setOpenSheet("product"),
          testID: "action-saveProduct",
        },

        {
          icon: "copy",
          title: t("billing.editor.duplicate"),
          onPress: onDuplicate,
          testID: "action-duplicateLine",
        },
        {
          icon: "percent",
          title: t(line.hasOwnTax ? "billing.editor.useCommonTax" : "billing.editor.useOwnTax"),
          onPress: toggleOwnTax,
          testID: "action-lineTax",
        },
        line.sizes !== null && {
          icon: "close",
          title: t("survey.line.removeSizes"),
          onPress: () => field.at("sizes").set(null),
          testID: "action-removeSizes",
        },
        line.code === null &&
          lineCodeLabel === null && {
            icon: "number",
            title: t("billing.editor.addCode"),
            onPress: () => field.at("code").set(""),
            testID: "action-lineCode",
          },
        allowsOptions && {
          icon: "tag",
          title: t(
            line.option === null ? "billing.editor.makeOptional" : "billing.editor.makeRequired",
          ),
          details: [line.option === null && t("billing.editor.optionalHint")],
          onPress: () => field.at("option").set(line.option === null ? "offered" : null),
          testID: "action-optionalLine",
        },
      ]}
      {...sheet}
    />
  );
}
