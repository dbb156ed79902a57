import {
  lineSuggestions,
  type LineSuggestion,
} from "@panetally/persistence/queries/line-suggestions";
import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { Rows } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Amount } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

type LineSuggestionsProps = {
  readonly description: Field<string>;
  readonly pricesIncludeTax: boolean;
  readonly onPick: (line: LineSuggestion) => void;
};

/** Earlier lines that match what is being typed, each with its last price. */
export function LineSuggestions({
  description,
  pricesIncludeTax,
  onPick,
}: LineSuggestionsProps): ReactNode {
  const { format } = useLocalizer();
  const { data = [] } = useQuery(lineSuggestions, {
    search: useValue(description),
    pricesIncludeTax,
  });
  if (data.length === 0) return null;
  return (
    <Rows>
      {data.map((line) => (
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
