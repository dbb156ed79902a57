import type { OpeningSize } from "@panetally/contracts/products/recipes";
import { getSampleSize } from "@panetally/contracts/products/samples";
import { Side, type Measure } from "@panetally/contracts/stock/records";
import { decodeOr } from "@panetally/contracts/validation";
import { useState } from "react";

import { createFields, type Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { createPreviewReader } from "@/features/product-form/preview-reader";
import { useLocalizer } from "@/hooks/use-localizer";

type SampleValues = { readonly width: string; readonly height: string };

export type Sample = {
  readonly field: Field<SampleValues>;
  /** Null while a side is blank or cannot be read. */
  readonly size: OpeningSize | null;
};

/** The size that the editor shows results for. It is no part of the form, and each measure has its own. */
export function useSampleSize(measure: Measure): Sample {
  const { numbers } = useLocalizer();
  const [fields] = useState(() => {
    const createValues = (sampleMeasure: Measure): SampleValues => {
      const { width, height } = getSampleSize("window", sampleMeasure);
      return {
        width: numbers.sideToField(width, sampleMeasure),
        height: numbers.sideToField(height, sampleMeasure),
      };
    };
    const values = { mm: createValues("mm"), cm: createValues("cm"), in: createValues("in") };
    return createFields(values, () => []);
  });
  const field = fields.at(measure);
  const number = createPreviewReader(useValue(field), numbers);
  const width = decodeOr(Side, number("width", { side: measure }), null);
  const height = decodeOr(Side, number("height", { side: measure }), null);
  return { field, size: width === null || height === null ? null : { measure, width, height } };
}
