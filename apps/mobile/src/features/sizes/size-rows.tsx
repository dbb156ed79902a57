import type { Sizes } from "@panetally/contracts/stock/records";
import type { Formats } from "@panetally/i18n/formats";
import type { ReactNode } from "react";

import { Figure } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";

/** One row to a line. */
export const sizesText = ({ measure, rows }: Sizes, format: Formats): string =>
  rows.map((row) => format.sizeRow(row, measure)).join("\n");

export function SizeRows({ sizes }: { readonly sizes: Sizes | null }): ReactNode {
  const { format } = useLocalizer();
  return sizes === null ? null : (
    <Figure testID="sizes" tone="neutral" variant="caption">
      {sizesText(sizes, format)}
    </Figure>
  );
}
