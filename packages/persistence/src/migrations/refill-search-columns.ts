import type { Connection } from "../connection";
import { SEARCH_COLUMNS } from "../sqlite/search-columns";
import { updateRowsBySeq } from "../sqlite/update-rows";

const toSnakeCase = (name: string): string =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** Recalculates the columns of `calculators` from `sourceFields`, and writes only the rows that change. */
async function refillColumns<Field extends string>(
  connection: Connection,
  tableName: string,
  sourceFields: ReadonlyArray<Field>,
  calculators: Readonly<Record<string, (source: Record<NoInfer<Field>, string>) => string>>,
): Promise<void> {
  const targets = Object.entries(calculators).map(([field, calculate]) => ({
    column: toSnakeCase(field),
    calculate,
  }));
  const selectedColumns = [
    ...sourceFields.map((field) => `cast(coalesce(${toSnakeCase(field)}, '') AS text)`),
    ...targets.map(({ column }) => column),
  ];
  const rows = await connection.rows(`SELECT seq, ${selectedColumns.join()} FROM ${tableName}`, []);
  const changedRows = rows.flatMap(([seq, ...values]) => {
    const source = Object.fromEntries(sourceFields.map((field, index) => [field, values[index]]));
    const entries = targets.map(({ column, calculate }) => [
      column,
      calculate(source as Record<Field, string>),
    ]);
    const isUnchanged = entries.every(
      ([, text], index) => text === values[sourceFields.length + index],
    );
    return isUnchanged ? [] : [{ seq, ...Object.fromEntries(entries) }];
  });
  await updateRowsBySeq(connection, tableName, changedRows);
}

export async function refillSearchColumns(connection: Connection): Promise<void> {
  await refillColumns(
    connection,
    "clients",
    ["name", "address", "phone", "email"],
    SEARCH_COLUMNS.client,
  );
  await refillColumns(connection, "jobs", ["title", "siteAddress"], SEARCH_COLUMNS.job);
  await refillColumns(connection, "materials", ["name"], SEARCH_COLUMNS.material);
  for (const tableName of ["quotes", "invoices"])
    await refillColumns(connection, tableName, ["number"], SEARCH_COLUMNS.document);
  for (const tableName of ["quote_lines", "invoice_lines"])
    await refillColumns(connection, tableName, ["description"], SEARCH_COLUMNS.line);
}
