import { createSheetTable } from "@panetally/services/imports/detect-columns";
import type { ImportTable } from "@panetally/services/imports/table";
import { useState, type ReactNode } from "react";

import { Rows } from "@/components/ui/card";
import { ChoiceSheet } from "@/components/ui/choice-sheet";
import { Row } from "@/components/ui/row";
import { useLocalizer } from "@/hooks/use-localizer";

type SheetPickerProps = {
  readonly table: ImportTable;
  readonly onChange: (table: ImportTable) => void;
};

/** Names the sheet that is read, if the workbook has several with data, and offers the others. */
export function SheetPicker({ table: { kind, workbook }, onChange }: SheetPickerProps): ReactNode {
  const { t } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  if (workbook === undefined || workbook.sheets.length < 2) return null;
  const { sheets, sheetIndex } = workbook;
  return (
    <>
      <Rows>
        <Row
          details={[t("import.sheetHint")]}
          onPress={() => setIsOpen(true)}
          testID="field-sheet"
          title={t("common.labelled", {
            label: t("import.sheet"),
            value: sheets[sheetIndex]?.name ?? "",
          })}
        />
      </Rows>
      {isOpen ? (
        <ChoiceSheet
          choices={sheets.map(({ name }, value) => ({ value, label: name }))}
          onClose={() => setIsOpen(false)}
          onPick={(index) => onChange(createSheetTable(kind, sheets, index))}
          title={t("import.sheet")}
          value={sheetIndex}
        />
      ) : null}
    </>
  );
}
