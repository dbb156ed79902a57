import type { Product } from "@panetally/contracts/products/records";
import {
  entrySuggestions,
  type LineSuggestion,
} from "@panetally/persistence/queries/line-suggestions";
import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { Rows } from "@/components/ui/card";
import { dotted, Row } from "@/components/ui/row";
import { Amount } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

type LineSuggestionsProps = {
  readonly description: Field<string>;
  readonly pricesIncludeTax: boolean;
  readonly onPick: (line: LineSuggestion) => void;
  readonly onPickProduct: (product: Product) => void;
};

/** The products that match what is being typed, then earlier lines, each with its last price. */
export function LineSuggestions({
  description,
  pricesIncludeTax,
  onPick,
  onPickProduct,
}: LineSuggestionsProps): ReactNode {
  const { t, format } = useLocalizer();
  const search = useValue(description);
  const { data } = useQuery(entrySuggestions, { search, pricesIncludeTax });
  if (data === undefined || data.products.length + data.lines.length === 0) return null;
  return (
    <Rows>
      {data.products.map((product) => (
        <Row
          details={[dotted(t("common.more.products"), format.unit(product.unit))]}
          end={<Amount tone="neutral" value={product.unitPrice} variant="small" />}
          key={product.id}
          mark={null}
          onPress={() => onPickProduct(product)}
          testID="suggestion"
          title={product.name}
        />
      ))}
      {data.lines.map((line) => (
        <Row
          details={[line.unit && format.unit(line.unit)]}
          end={<Amount tone="neutral" value={line.unitPrice} variant="small" />}
          key={line.description}
          mark={null}
          onPress={() => onPick(line)}
          testID="suggestion"
          title={line.description}
        />
      ))}
    </Rows>
  );
}
