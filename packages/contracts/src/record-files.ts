import { ENTITY_DEFINITIONS, type Entity } from "./entities";
import { getLeafValues, type UnknownRecord } from "./field-types";

const listFileFields = (entity: Entity) =>
  ENTITY_DEFINITIONS[entity].leafFields.filter(({ type }) => type.kind === "file");

export const hasFileFields = (entity: Entity): boolean => listFileFields(entity).length > 0;

/** The values of every field of the kind `file` in `records`. */
export const listFileNames = (
  entity: Entity,
  records: ReadonlyArray<UnknownRecord>,
): ReadonlyArray<string> =>
  listFileFields(entity).flatMap(({ path }) => getLeafValues(records, path).map(String));
