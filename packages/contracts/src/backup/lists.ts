import * as Schema from "effect/Schema";

import { Line } from "../billing/records";
import {
  BACKUP_LISTS,
  ENTITY_DEFINITIONS,
  LIST_ENTITIES,
  type ListEntity,
  type RecordSchema,
} from "../entities";
import { getFieldTypes, listLeafFields, type LeafField, type UnknownRecord } from "../field-types";
import { createIdSchema } from "../ids";
import { createRecordCodec, type RecordCodec } from "./record-codec";

/** One list of `data.json`. */
export type ListFormat = {
  readonly key: string;
  /** For a list of lines, the entity of the documents that own them. */
  readonly entity: ListEntity;
  /** For a list of lines, the field that holds the document's id. Otherwise null. */
  readonly ownerField: string | null;
  readonly codec: RecordCodec<UnknownRecord>;
  readonly leafFields: ReadonlyArray<LeafField>;
  readonly uniqueFields: ReadonlyArray<string>;
};

const deriveFormat = (schema: RecordSchema<UnknownRecord>) => ({
  codec: createRecordCodec(schema),
  leafFields: listLeafFields(getFieldTypes(schema.ast)),
});

function createListFormats(entity: ListEntity): ReadonlyArray<ListFormat> {
  const { schema, uniqueFields = [] } = ENTITY_DEFINITIONS[entity];
  const { listKey, lineList } = BACKUP_LISTS[entity];
  const recordFormat = {
    ...deriveFormat(schema),
    key: listKey,
    entity,
    ownerField: null,
    uniqueFields: ["id", ...uniqueFields],
  };
  if (lineList === undefined) return [recordFormat];
  const lineSchema = Schema.Struct({
    ...Line.fields,
    [lineList.ownerField]: createIdSchema(entity),
  });
  return [recordFormat, { ...deriveFormat(lineSchema), ...lineList, entity, uniqueFields: ["id"] }];
}

/** In the order in which a backup writes them. */
export const LIST_FORMATS: ReadonlyArray<ListFormat> = LIST_ENTITIES.flatMap(createListFormats);
