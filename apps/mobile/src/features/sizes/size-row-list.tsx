import { MAX_SIZE_ROWS, type Measure } from "@panetally/contracts/stock/records";
import { useState, type ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { usePicked } from "@/components/form/use-field";
import { Button } from "@/components/ui/button";
import { SizeRowFields, type TypedRow } from "@/features/sizes/size-row-fields";
import { useLocalizer } from "@/hooks/use-localizer";

type SizeRowListProps = {
  readonly rows: Field<ReadonlyArray<TypedRow>>;
  readonly blankRow: TypedRow;
  readonly measure: Measure;
};

export function SizeRowList({ rows, blankRow, measure }: SizeRowListProps): ReactNode {
  const { t } = useLocalizer();
  // Counted inside the sheet. Props from outside come a pass late, after a removed row has drawn.
  const count = usePicked(rows, ({ length }) => length);
  const [activeRow, setActiveRow] = useState(0);
  const remove = (index: number): void => rows.set(rows.get().filter((_, at) => at !== index));
  return (
    <>
      {Array.from({ length: count }, (_, index) => (
        <SizeRowFields
          active={index === Math.min(activeRow, count - 1)}
          key={index}
          measure={measure}
          onFocus={() => setActiveRow(index)}
          onRemove={count > 1 ? () => remove(index) : undefined}
          position={index + 1}
          row={rows.at(index)}
        />
      ))}
      {count < MAX_SIZE_ROWS ? (
        <Button
          icon="add"
          label={t("inventory.sizes.add")}
          onPress={() => rows.set([...rows.get(), blankRow])}
          testID="action-addSize"
        />
      ) : null}
    </>
  );
}
