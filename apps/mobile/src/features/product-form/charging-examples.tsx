import { listChargingExamples } from "@panetally/contracts/products/samples";
import { describeCharge } from "@panetally/i18n/product-text";
import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { Banner } from "@/components/ui/banner";
import { previewPricing, type PriceValues } from "@/features/product-form/price-values";
import { useLocalizer } from "@/hooks/use-localizer";

/** What the step and the minimum do to a size, as they are typed. */
export function ChargingExamples({ form }: { readonly form: Field<PriceValues> }): ReactNode {
  const localizer = useLocalizer();
  const { t, format, numbers } = localizer;
  const pricing = previewPricing(useValue(form), numbers);
  const examples = listChargingExamples(pricing).map((charge) =>
    t("products.example", {
      size: format.sides(charge.sides, pricing.measure),
      charged: describeCharge(charge, pricing.unit, localizer),
      price: format.money(charge.price),
    }),
  );
  return (
    <Banner
      detail={examples.join("\n")}
      message={t(examples.length === 0 ? "products.chargedAsMeasured" : "products.forExample")}
      testID="charging-example"
    />
  );
}
