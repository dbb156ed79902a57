import { createClientIndex, type DuplicateIndex } from "@panetally/contracts/clients/duplicates";
import type { ClientInput } from "@panetally/contracts/clients/inputs";
import type { Records } from "@panetally/contracts/entities";
import type { ImportKind } from "@panetally/contracts/imports/columns";
import { getAccentedNameKey } from "@panetally/contracts/search";
import type { NewMaterial } from "@panetally/contracts/stock/inputs";
import type { Material } from "@panetally/contracts/stock/records";
import type { Localizer } from "@panetally/i18n/localizer";
import * as Effect from "effect/Effect";

import { transact, type Action } from "../action";
import { forEachPage } from "../pages";
import { createProgressReporter, type ProgressOptions, type ProgressReporter } from "../progress";
import { createClientRowReader } from "./client-rows";
import { createMaterialRowReader } from "./material-rows";
import type { RowProblem, RowReader } from "./row-problems";
import { getCellText, listDataRows, type ImportRow, type ImportTable } from "./table";

export type PlannedRow<Input> = { readonly number: number; readonly input: Input };
export type FailedRow = {
  readonly number: number;
  readonly name: string;
  readonly problem: RowProblem;
};

type SortedRows<Input> = {
  readonly added: ReadonlyArray<PlannedRow<Input>>;
  /** Stored already, or earlier in the file. */
  readonly duplicates: ReadonlyArray<PlannedRow<Input>>;
  readonly failed: ReadonlyArray<FailedRow>;
};

/** What an import would do with each row. */
export type ImportPlan =
  | ({ readonly kind: "client" } & SortedRows<ClientInput>)
  | ({ readonly kind: "material" } & SortedRows<NewMaterial>);

const ROWS_PER_REPORT = 100;

function createMaterialIndex(): DuplicateIndex<Pick<Material, "name">> {
  const keys = new Set<string>();
  return {
    add: ({ name }) => void keys.add(getAccentedNameKey(name)),
    has: ({ name }) => keys.has(getAccentedNameKey(name)),
  };
}

function findShapeProblem(
  { hasHeadings, roles }: ImportTable,
  { cells, isUnreadable }: ImportRow,
): RowProblem | null {
  if (isUnreadable) return { code: "unreadable" };
  // A separator inside a value has shifted the cells after it into the wrong columns.
  const hasExtraCells =
    hasHeadings && cells.slice(roles.length).some((cell) => getCellText(cell) !== "");
  return hasExtraCells ? { code: "extraCells" } : null;
}

const sortRows = <Input>(
  table: ImportTable,
  readRow: RowReader<Input>,
  duplicateIndex: DuplicateIndex<NoInfer<Input>>,
  progress: ProgressReporter,
): Action<SortedRows<Input>> =>
  Effect.gen(function* () {
    const added: Array<PlannedRow<Input>> = [];
    const duplicates: Array<PlannedRow<Input>> = [];
    const failed: Array<FailedRow> = [];
    // A printed list repeats its headings on each page.
    const headings = table.hasHeadings ? table.rows[0]?.cells.join() : undefined;
    const rows = listDataRows(table).filter(({ cells }) => cells.join() !== headings);
    for (const [index, row] of rows.entries()) {
      if (index % ROWS_PER_REPORT === 0) yield* progress.report(index / rows.length);
      const { number } = row;
      const shapeProblem = findShapeProblem(table, row);
      const result =
        shapeProblem === null
          ? readRow(row)
          : ({ ok: false, name: "", problem: shapeProblem } as const);
      if (!result.ok) failed.push({ number, name: result.name, problem: result.problem });
      else if (duplicateIndex.has(result.value)) duplicates.push({ number, input: result.value });
      else {
        duplicateIndex.add(result.value);
        added.push({ number, input: result.value });
      }
    }
    return { added, duplicates, failed };
  });

const indexStoredRecords = <Kind extends ImportKind>(
  entity: Kind,
  index: DuplicateIndex<Records[Kind]>,
  progress: ProgressReporter,
): Action =>
  transact((transaction) =>
    forEachPage(transaction, entity, (page) => {
      page.forEach(index.add);
      return progress.report(0);
    }),
  );

/** Writes nothing. */
export const planImport = (
  table: ImportTable,
  localizer: Localizer,
  options?: ProgressOptions,
): Action<ImportPlan> =>
  Effect.gen(function* () {
    const progress = createProgressReporter(options);
    if (table.kind === "client") {
      const index = createClientIndex();
      yield* indexStoredRecords("client", index, progress);
      return {
        kind: "client",
        ...(yield* sortRows(table, createClientRowReader(table, localizer), index, progress)),
      };
    }
    const index = createMaterialIndex();
    yield* indexStoredRecords("material", index, progress);
    return {
      kind: "material",
      ...(yield* sortRows(table, createMaterialRowReader(table, localizer), index, progress)),
    };
  });
