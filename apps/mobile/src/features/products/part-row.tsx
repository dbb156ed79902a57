import {
  calculateCutLength,
  canCountCuts,
  type OpeningSize,
} from "@panetally/contracts/products/recipes";
import type { RecipePart } from "@panetally/contracts/products/records";
import type { Material, Measure } from "@panetally/contracts/stock/records";
import { describePartLength } from "@panetally/i18n/product-text";
import type { ReactNode } from "react";

import { Badge } from "@/components/ui/badge";
import { Row } from "@/components/ui/row";
import { Figure } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";

type PartRowProps = {
  readonly name: string;
  /** Null while the part is unfinished. */
  readonly part: RecipePart | null;
  readonly material: Material | undefined;
  readonly measure: Measure;
  readonly sampleSize: OpeningSize | null;
  readonly onPress: () => void;
};

/** A part that is not being edited, with its cut size for the sample. */
export function PartRow({
  name,
  part,
  material,
  measure,
  sampleSize,
  onPress,
}: PartRowProps): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const row = { mark: null, onPress, testID: "part", variant: "record" } as const;
  if (part === null || (material && !canCountCuts(material, part.lengths.length)))
    return (
      <Row
        end={<Badge label={t("products.recipe.unfinished")} tone="warning" />}
        title={name}
        {...row}
      />
    );

  const materialName = material?.name !== name && material?.name;
  if (part.lengths.length === 0)
    return (
      <Row
        details={[materialName]}
        end={
          <Figure variant="small">{format.quantityOf(part.count, material?.unit ?? null)}</Figure>
        }
        title={name}
        {...row}
      />
    );

  const sides =
    sampleSize && part.lengths.map((length) => calculateCutLength(length, { measure }, sampleSize));
  return (
    <Row
      details={[
        ...part.lengths.map((length) => describePartLength(length, measure, localizer)),
        materialName,
      ]}
      end={
        sides?.every((side) => side > 0) ? (
          <Figure variant="small">{format.sides(sides, measure)}</Figure>
        ) : null
      }
      title={`${format.quantity(part.count)} × ${name}`}
      {...row}
    />
  );
}
