import { BackupValueError } from "@panetally/contracts/backup/errors";
import { LIST_FORMATS, type ListFormat } from "@panetally/contracts/backup/lists";
import type { FieldFault } from "@panetally/contracts/backup/record-codec";
import {
  getLeafValues,
  listReferences,
  type UnknownRecord,
} from "@panetally/contracts/field-types";
import { getRecordLabel } from "@panetally/contracts/record-label";
import { isObject } from "effect/Predicate";

/** The item at `index` of a list. It may be invalid. */
type ListItem = { readonly format: ListFormat; readonly index: number; readonly item: unknown };

export function createItemError(
  { format, index, item }: ListItem,
  { fault, field }: FieldFault,
): BackupValueError {
  const { key, entity, ownerField } = format;
  const label = ownerField === null && isObject(item) ? getRecordLabel(entity, item) : null;
  const path = field === "" ? `${key}[${index}]` : `${key}[${index}].${field}`;
  return new BackupValueError({ fault, path, record: { entity, label } });
}

/** Returns an error if `record` repeats a unique value of an earlier record. */
export type RecordChecker = (record: UnknownRecord, index: number) => BackupValueError | undefined;

type BrokenReference = { readonly entity: string; readonly error: BackupValueError };

type ConstraintChecker = {
  readonly createRecordChecker: (format: ListFormat) => RecordChecker;
  /** Call after the last list, because a reference may precede its target. */
  readonly findBrokenReference: () => BrokenReference | undefined;
};

type ReferenceTarget = {
  readonly ids: Set<unknown>;
  /** The first reference to each id that was not in `ids` at the time. */
  readonly forwardReferences: Map<unknown, ListItem & { readonly field: string }>;
};

const REFERENCED_ENTITIES = new Set(
  LIST_FORMATS.flatMap(({ leafFields }) => listReferences(leafFields)).map(({ entity }) => entity),
);

/** Checks what no single record shows: uniqueness and references. It keeps ids, not records. */
export function createConstraintChecker(): ConstraintChecker {
  const targets = new Map<string, ReferenceTarget>();

  function getTarget(entity: string): ReferenceTarget {
    const target = targets.get(entity) ?? { ids: new Set(), forwardReferences: new Map() };
    targets.set(entity, target);
    return target;
  }

  function createRecordChecker(format: ListFormat): RecordChecker {
    const isReferenced = format.ownerField === null && REFERENCED_ENTITIES.has(format.entity);
    const uniqueFields = format.uniqueFields.map((field) => ({
      field,
      values: field === "id" && isReferenced ? getTarget(format.entity).ids : new Set(),
      isFileName: format.leafFields.some(
        ({ path, type }) => path[0] === field && type.kind === "file",
      ),
    }));
    const references = listReferences(format.leafFields).map(({ path, entity }) => ({
      path,
      ...getTarget(entity),
    }));

    return (record, index) => {
      const repeated = uniqueFields.find(({ field, values, isFileName }) => {
        if (record[field] === null) return false;
        // On iOS, the two Unicode forms of an accented letter name the same file.
        const value = isFileName ? String(record[field]).normalize("NFC") : record[field];
        const isRepeated = values.has(value);
        values.add(value);
        return isRepeated;
      });
      references.forEach(({ path, ids, forwardReferences }) => {
        getLeafValues(record, path).forEach((id) => {
          if (ids.has(id) || forwardReferences.has(id)) return;
          forwardReferences.set(id, { format, index, item: record, field: path.join(".") });
        });
      });
      return (
        repeated &&
        createItemError(
          { format, index, item: record },
          { fault: "repeated", field: repeated.field },
        )
      );
    };
  }

  function findBrokenReference(): BrokenReference | undefined {
    for (const [entity, { ids, forwardReferences }] of targets) {
      for (const [id, source] of forwardReferences) {
        if (!ids.has(id))
          return {
            entity,
            error: createItemError(source, { fault: "brokenReference", field: source.field }),
          };
      }
    }
    return undefined;
  }

  return { createRecordChecker, findBrokenReference };
}
