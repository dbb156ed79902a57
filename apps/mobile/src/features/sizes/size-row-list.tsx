import { MAX_SIZE_ROWS, type Measure } from "@panetally/contracts/stock/records";
import { useRef, useState, type ReactNode } from "react";
import { View } from "react-native";

import type { Field } from "@/components/form/form-state";
import { usePicked } from "@/components/form/use-field";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import {
  REMOVE_BUTTON_WIDTH,
  SizeRowFields,
  type RowHandle,
  type SideNames,
} from "@/features/sizes/size-row-fields";
import { ColumnHeadings } from "@/features/sizes/size-table";
import { BLANK_ROW, isBlankRow, type TypedRow } from "@/features/sizes/typed-sizes";
import { useLocalizer } from "@/hooks/use-localizer";

type SizeRowListProps = {
  readonly rows: Field<ReadonlyArray<TypedRow>>;
  readonly sideCount: 1 | 2;
  readonly measure: Measure;
};

const ROWS_PER_PAGE = 25;

const SIDE_NAMES: Readonly<Record<1 | 2, SideNames>> = { 1: ["length"], 2: ["width", "height"] };

export function SizeRowList({ rows, sideCount, measure }: SizeRowListProps): ReactNode {
  const { t } = useLocalizer();
  // Counted inside the sheet. Props from outside come a pass late, after a removed row has drawn.
  const rowCount = usePicked(rows, ({ length }) => length);
  const [activeRow, setActiveRow] = useState(0);
  const rowHandles = useRef<Array<RowHandle | null>>([]);
  const [rowLimit, setRowLimit] = useState(ROWS_PER_PAGE);
  const shownCount = Math.min(rowCount, rowLimit);
  const canAddRow = rowCount === shownCount && rowCount < MAX_SIZE_ROWS;

  const addRow = (): void => {
    setRowLimit(Math.max(rowLimit, rowCount + 1));
    rows.set([...rows.get(), BLANK_ROW]);
  };
  const removeRow = (index: number): void =>
    rows.set(rowCount === 1 ? [BLANK_ROW] : rows.get().filter((_, other) => other !== index));
  const goToNextRow = (index: number): void => {
    if (index < rowCount - 1) rowHandles.current[index + 1]?.focus();
    else if (canAddRow && !isBlankRow(rows.at(index).get())) addRow();
  };

  return (
    <Column gap={4}>
      <View style={{ marginEnd: REMOVE_BUTTON_WIDTH }}>
        <ColumnHeadings names={[...SIDE_NAMES[sideCount], "pieces"]} />
      </View>
      {Array.from({ length: shownCount }, (_, index) => (
        <SizeRowFields
          isActive={index === Math.min(activeRow, rowCount - 1)}
          key={index}
          measure={measure}
          onFocus={() => setActiveRow(index)}
          onNextRow={() => goToNextRow(index)}
          onRemove={() => removeRow(index)}
          position={index + 1}
          ref={(handle) => {
            rowHandles.current[index] = handle;
          }}
          row={rows.at(index)}
          sideNames={SIDE_NAMES[sideCount]}
        />
      ))}
      {shownCount < rowCount ? (
        <Button
          icon="down"
          label={t("common.showMore")}
          onPress={() => setRowLimit(rowLimit + ROWS_PER_PAGE)}
          testID="action-showMore"
          variant="plain"
        />
      ) : null}
      {canAddRow ? (
        <Button
          icon="add"
          label={t("inventory.sizes.add")}
          onPress={addRow}
          testID="action-addSize"
          variant="plain"
        />
      ) : null}
    </Column>
  );
}
