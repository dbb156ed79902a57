import { createClientIndex, type DuplicateIndex } from "@panetally/contracts/clients/duplicates";
import type { ClientInput } from "@panetally/contracts/clients/inputs";
import type { Records } from "@panetally/contracts/entities";
import type { ImportKind } from "@panetally/contracts/imports/columns";
import type { ProductRow } from "@panetally/contracts/products/inputs";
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
import { sortProductRows, type SortedProductRows } from "./plan-products";
import type { FailedRow, PlannedRow, SortedRows } from "./planned-rows";
import { createProductRowReader } from "./product-rows";
import type { RowProblem, RowReader } from "./row-problems";
import { getCellText, listDataRows, type ImportRow, type ImportTable } from "./table";

/** What an import would do with each row. */
export type ImportPlan =
  | ({ readonly kind: "client" } & SortedRows<ClientInput>)
  | ({ readonly kind: "material" } & SortedRows<NewMaterial>)
  | ({ readonly kind: "product" } & SortedProductRows);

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

const readRows = <Input>(
  table: ImportTable,
  readRow: RowReader<Input>,
  progress: ProgressReporter,
  onRow: (row: PlannedRow<Input>) => void,
): Action<ReadonlyArray<FailedRow>> =>
  Effect.gen(function* () {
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
      if (result.ok) onRow({ number, input: result.value });
      else failed.push({ number, name: result.name, problem: result.problem });
    }
    return failed;
  });

const sortRows = <Input>(
  table: ImportTable,
  readRow: RowReader<Input>,
  duplicateIndex: DuplicateIndex<NoInfer<Input>>,
  progress: ProgressReporter,
): Action<SortedRows<Input>> =>
  Effect.gen(function* () {
    const added: Array<PlannedRow<Input>> = [];
    const duplicates: Array<PlannedRow<Input>> = [];
    const failed = yield* readRows(table, readRow, progress, (row) => {
      if (duplicateIndex.has(row.input)) duplicates.push(row);
      else {
        duplicateIndex.add(row.input);
        added.push(row);
      }
    });
    return { added, duplicates, failed };
  });

const indexStoredRecords = <Kind extends ImportKind>(
  entity: Kind,
  index: Pick<DuplicateIndex<Records[Kind]>, "add">,
  progress: ProgressReporter,
): Action =>
  transact((transaction) =>
    forEachPage(transaction, entity, (page) => {
      page.forEach(index.add);
      return progress.report(0);
    }),
  );

const planProducts = (
  table: ImportTable,
  localizer: Localizer,
  progress: ProgressReporter,
): Action<SortedProductRows> =>
  Effect.gen(function* () {
    const storedProducts: Array<Records["product"]> = [];
    yield* indexStoredRecords(
      "product",
      { add: (product) => storedProducts.push(product) },
      progress,
    );
    const rows: Array<PlannedRow<ProductRow>> = [];
    const readRow = createProductRowReader(table, localizer);
    const unreadable = yield* readRows(table, readRow, progress, (row) => rows.push(row));
    const sorted = sortProductRows(rows, storedProducts);
    const failed = [...unreadable, ...sorted.failed];
    return { ...sorted, failed: failed.sort((first, second) => first.number - second.number) };
  });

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
    if (table.kind === "product")
      return { kind: "product", ...(yield* planProducts(table, localizer, progress)) };
    const index = createMaterialIndex();
    yield* indexStoredRecords("material", index, progress);
    return {
      kind: "material",
      ...(yield* sortRows(table, createMaterialRowReader(table, localizer), index, progress)),
    };
  });
