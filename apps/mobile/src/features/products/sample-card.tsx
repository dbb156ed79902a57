import { calculateCutLength, type OpeningSize } from "@panetally/contracts/products/recipes";
import type { RecipePart } from "@panetally/contracts/products/records";
import {
  calculateSampleCharge,
  calculateSampleCost,
  type ProductPricing,
} from "@panetally/contracts/products/samples";
import type { Material } from "@panetally/contracts/stock/records";
import { describeCharge } from "@panetally/i18n/product-text";
import type { ReactNode } from "react";

import { NumberField } from "@/components/form/number-field";
import { Banner } from "@/components/ui/banner";
import { Card, Section } from "@/components/ui/card";
import { Shares } from "@/components/ui/layout";
import { SumLine } from "@/components/ui/sum-line";
import { Text } from "@/components/ui/text";
import type { Sample } from "@/features/products/use-sample-size";
import { useLocalizer } from "@/hooks/use-localizer";

/** `part` is null while it is unfinished. */
type NamedPart = { readonly name: string; readonly part: RecipePart | null };

type ResultProps = {
  readonly pricing: ProductPricing;
  readonly parts: ReadonlyArray<NamedPart>;
  readonly materials: ReadonlyArray<Material>;
};

function SampleResult({
  pricing,
  parts,
  materials,
  size,
}: ResultProps & { readonly size: OpeningSize }): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const recipe = parts.flatMap(({ part }) => part ?? []);
  const { cost, isCostIncomplete } = calculateSampleCost(recipe, size, materials);
  const charge = calculateSampleCharge(pricing, size);
  const invalidParts = parts.filter(({ part }) =>
    part?.lengths.some((length) => calculateCutLength(length, pricing, size) <= 0),
  );
  return (
    <>
      {invalidParts.map(({ name }, index) => (
        <Banner
          key={index}
          message={t("products.recipe.invalidPart", { name })}
          testID="invalid-part"
          tone="warning"
        />
      ))}
      <SumLine
        label={t("products.recipe.materialCost")}
        name="sampleCost"
        note={
          isCostIncomplete || recipe.length < parts.length
            ? t("products.recipe.costIncomplete")
            : undefined
        }
        value={format.money(cost)}
      />
      <SumLine
        label={t("products.sellingPrice")}
        name="samplePrice"
        note={describeCharge(charge, pricing.unit, localizer)}
        value={format.money(charge.price)}
        variant="result"
      />
    </>
  );
}

/** The size for which the parts are shown, with its cost and its price. */
export function SampleCard({
  sample,
  ...result
}: ResultProps & { readonly sample: Sample }): ReactNode {
  const { t } = useLocalizer();
  const { measure } = result.pricing;
  return (
    <Section title={t("products.recipe.sample")}>
      <Card>
        <Shares least={measure === "in" ? 148 : 112}>
          {(["width", "height"] as const).map((side) => (
            <NumberField
              field={sample.field.at(side)}
              key={side}
              kind={{ side: measure }}
              label={t(`inventory.sizes.${side}`)}
              unit={t(`units.measure.${measure}`)}
            />
          ))}
        </Shares>
        {sample.size === null ? (
          <Text tone="neutral" variant="small">
            {t("products.recipe.sampleHint")}
          </Text>
        ) : (
          <SampleResult size={sample.size} {...result} />
        )}
      </Card>
    </Section>
  );
}
