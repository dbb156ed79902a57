import type { LabeledRecord } from "@panetally/contracts/backup/errors";
import { isIssued } from "@panetally/contracts/billing/invoice-status";
import { Line, MAX_LINES, type Invoice } from "@panetally/contracts/billing/records";
import { calculateDocumentTotal, calculateNetTotals } from "@panetally/contracts/billing/totals";
import {
  ENTITY_DEFINITIONS,
  LIST_ENTITIES,
  type ListEntity,
  type Records,
} from "@panetally/contracts/entities";
import {
  getLeafValues,
  listReferences,
  type UnknownRecord,
} from "@panetally/contracts/field-types";
import { THOUSANDTHS } from "@panetally/contracts/numbers";
import { getRecordLabel } from "@panetally/contracts/record-label";
import { isStorable } from "@panetally/contracts/record-limits";
import { createRecordMapper, type RecordMapper } from "@panetally/contracts/record-mapper";
import { createUnnamedTax } from "@panetally/contracts/tax/rates";
import { check } from "@panetally/contracts/validation";

import type { SnapshotBuilder } from "../write/snapshot-builder";
import { createRecordRepairer, type RepairContext } from "./repair-record";

/** A record that is not omitted is in the backup with some fields replaced, or some lines lost. */
export type DamagedRecord = LabeledRecord & { readonly isOmitted: boolean };

type RecordSalvager = {
  /** Call for an entity after the entities that it references. */
  readonly addRows: (
    entity: ListEntity,
    rows: ReadonlyArray<UnknownRecord>,
  ) => ReadonlyArray<DamagedRecord>;
};

function createEntityState(entity: ListEntity, context: RepairContext) {
  const { schema, leafFields, uniqueFields = [] } = ENTITY_DEFINITIONS[entity];
  const ids = new Set<unknown>();
  return {
    entity,
    ids,
    repair: createRecordRepairer<Records[ListEntity]>(schema, context),
    references: listReferences(leafFields),
    uniqueValues: [
      { field: "id", values: ids },
      ...uniqueFields.map((field) => ({ field, values: new Set<unknown>() })),
    ],
  };
}
type EntityState = ReturnType<typeof createEntityState>;

/** Adds an untaxed placeholder for an issued invoice's lost lines, so that its balance stays right. */
function restoreStoredTotal(
  invoice: Invoice,
  storedTotal: number,
  context: RepairContext,
): Invoice {
  const undiscounted: Invoice = { ...invoice, discountType: "none", discountValue: 0 };
  const line = check(Line, {
    id: context.createId(),
    description: context.placeholderText,
    code: null,
    quantity: THOUSANDTHS,
    unit: null,
    unitPrice: storedTotal - calculateNetTotals(undiscounted).total,
    sizes: null,
    taxParts: createUnnamedTax(0),
    option: null,
  });
  return isIssued(invoice) && line.ok && invoice.lines.length < MAX_LINES
    ? { ...undiscounted, lines: [...invoice.lines, line.value] }
    : invoice;
}

/** Adds rows to `builder` in a form that a restore accepts, and loses as little of each as it can. */
export function createRecordSalvager(
  builder: SnapshotBuilder,
  context: RepairContext,
): RecordSalvager {
  const states = new Map<string, EntityState>(
    LIST_ENTITIES.map((entity) => [entity, createEntityState(entity, context)]),
  );
  const repairLine = createRecordRepairer(Line, context);

  function getState(entity: string): EntityState {
    const state = states.get(entity);
    if (state === undefined) throw new Error(`Entity ${entity} is not in LIST_ENTITIES`);
    return state;
  }

  function repairLines(row: UnknownRecord) {
    if (!Array.isArray(row.lines)) return { row, areLinesRepaired: false };
    const results = row.lines.map((line) => repairLine(line));
    const lines = results.flatMap((result) => result?.record ?? []);
    return {
      row: { ...row, lines },
      areLinesRepaired: results.some((result) => result?.isRepaired !== false),
    };
  }

  /** An optional link to a lost record is cleared, at any depth. A required one gets a placeholder later. */
  const createLinkCleaner = (entity: ListEntity): RecordMapper =>
    createRecordMapper(ENTITY_DEFINITIONS[entity].fields, (fieldKind, isNullable) =>
      fieldKind.kind === "id" && isNullable
        ? (id) => (getState(fieldKind.entity).ids.has(id) ? id : null)
        : undefined,
    );

  /** Returns false if a parent has no placeholder, as a cut plan has none. */
  function addMissingParents({ references }: EntityState, record: UnknownRecord): boolean {
    for (const { path, entity } of references) {
      const parent = getState(entity);
      const missingIds = getLeafValues(record, path).filter((id) => !parent.ids.has(id));
      if (missingIds.length > 0)
        addRows(
          parent.entity,
          missingIds.map((id) => ({ id })),
        );
      if (missingIds.some((id) => !parent.ids.has(id))) return false;
    }
    return true;
  }

  /** Returns null for a row that cannot be kept. */
  function salvageRow(state: EntityState, storedRow: UnknownRecord, clearLostLinks: RecordMapper) {
    const { row, areLinesRepaired } = repairLines(clearLostLinks(storedRow));
    const result = state.repair(row);
    if (result === null || !isStorable(state.entity, result.record)) return null;
    const record: UnknownRecord = result.record;
    if (
      state.uniqueValues.some(
        ({ field, values }) => record[field] !== null && values.has(record[field]),
      )
    )
      return null;

    if (!addMissingParents(state, record)) return null;
    state.uniqueValues.forEach(({ field, values }) => values.add(record[field]));
    // The stored total shows whether lines were lost.
    const isTotalChanged =
      "lines" in result.record && calculateDocumentTotal(result.record) !== storedRow.total;
    return {
      record:
        isTotalChanged && "deductions" in result.record
          ? restoreStoredTotal(result.record, Number(storedRow.total), context)
          : record,
      isRepaired: result.isRepaired || areLinesRepaired || isTotalChanged,
    };
  }

  function addRows(
    entity: ListEntity,
    rows: ReadonlyArray<UnknownRecord>,
  ): ReadonlyArray<DamagedRecord> {
    const clearLostLinks = createLinkCleaner(entity);
    const results = rows.map((row) => ({
      row,
      salvaged: salvageRow(getState(entity), row, clearLostLinks),
    }));
    builder.addRecords(
      entity,
      results.flatMap(({ salvaged }) => (salvaged === null ? [] : [salvaged.record])),
    );
    return results
      .filter(({ salvaged }) => salvaged === null || salvaged.isRepaired)
      .map(({ row, salvaged }) => ({
        entity,
        label: getRecordLabel(entity, row),
        isOmitted: salvaged === null,
      }));
  }

  return { addRows };
}
