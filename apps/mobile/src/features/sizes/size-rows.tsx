import type { Sizes } from "@panetally/contracts/stock/records";
import type { ReactNode } from "react";

import { Figure } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";

export function SizeRows({ sizes }: { readonly sizes: Sizes | null }): ReactNode {
  const { format } = useLocalizer();
  return sizes === null ? null : (
    <Figure testID="sizes" tone="neutral" variant="caption">
      {sizes.rows.map((row) => format.sizeRow(row, sizes.measure)).join("\n")}
    </Figure>
  );
}
