import {
  assignColumnRole,
  COLUMN_ROLES,
  type ColumnRole,
} from "@panetally/contracts/imports/columns";
import type { Localizer } from "@panetally/i18n/localizer";
import { getRoleLabel, shortenText } from "@panetally/services/imports/row-problems";
import {
  collapseSpaces,
  getCellText,
  listDataRows,
  type ImportTable,
} from "@panetally/services/imports/table";
import { useState, type ReactNode } from "react";

import { Badge } from "@/components/ui/badge";
import { Rows, Section } from "@/components/ui/card";
import { ChoiceSheet } from "@/components/ui/choice-sheet";
import { GrowingRows } from "@/components/ui/growing-rows";
import { Row } from "@/components/ui/row";
import { SwitchRow } from "@/components/ui/switch-row";
import { useLocalizer } from "@/hooks/use-localizer";

type ColumnMatchesProps = {
  readonly table: ImportTable;
  readonly onChange: (table: ImportTable) => void;
};

const SAMPLED_ROW_COUNT = 200;
const INITIAL_COLUMN_COUNT = 12;

/** The columns that have a heading or a value. Those with a value come first. */
function listColumns(table: ImportTable, { t, format }: Localizer) {
  const sampleRows = listDataRows(table).slice(0, SAMPLED_ROW_COUNT);
  const columns = table.roles.map((role, index) => ({
    index,
    role,
    heading: table.hasHeadings ? getCellText(table.rows[0]?.cells[index]) : "",
    example: sampleRows.map(({ cells }) => getCellText(cells[index])).find(Boolean) ?? "",
  }));
  return [
    ...columns.filter(({ example }) => example),
    ...columns.filter(({ example, heading }) => !example && heading),
  ].map(({ heading, example, ...column }) => ({
    ...column,
    title: shortenText(heading) || t("import.column", { number: format.count(column.index + 1) }),
    example: shortenText(collapseSpaces(example)),
  }));
}

/** What each of the file's columns is taken as, which the user can change. */
export function ColumnMatches({ table, onChange }: ColumnMatchesProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const columns = listColumns(table, localizer);
  const openColumn = columns.find(({ index }) => index === openIndex);
  const getLabel = (role: ColumnRole | null): string =>
    role === null ? t("import.ignored") : getRoleLabel(table.kind, role, localizer);

  return (
    <Section title={t("import.columns")}>
      <GrowingRows
        initialCount={INITIAL_COLUMN_COUNT}
        items={columns}
        renderRow={({ index, role, title, example }) => (
          <Row
            details={[example]}
            end={<Badge label={getLabel(role)} tone={role === null ? "neutral" : "info"} />}
            key={index}
            onPress={() => setOpenIndex(index)}
            testID={`column-${index}`}
            title={title}
          />
        )}
      />
      <Rows>
        <SwitchRow
          onChange={(hasHeadings) => onChange({ ...table, hasHeadings })}
          testID="field-hasHeadings"
          title={t("import.hasHeadings")}
          value={table.hasHeadings}
        />
      </Rows>
      {openColumn ? (
        <ChoiceSheet<ColumnRole | null>
          choices={[...COLUMN_ROLES[table.kind], null].map((value) => ({
            value,
            label: getLabel(value),
          }))}
          onClose={() => setOpenIndex(null)}
          onPick={(role) =>
            onChange({
              ...table,
              roles: assignColumnRole(table.kind, table.roles, openColumn.index, role),
            })
          }
          title={openColumn.title}
          value={openColumn.role}
        />
      ) : null}
    </Section>
  );
}
