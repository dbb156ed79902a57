import { isObject } from "effect/Predicate";

import type { FieldKind } from "./field-kinds";
import type { FieldType, FieldTypes, UnknownRecord } from "./field-types";

/** Receives any non-null value, including one of the wrong type. */
export type ValueMapper = (value: unknown) => unknown;

/** Returns undefined for a kind whose values stay unchanged. */
type MapperSelector = (fieldKind: FieldKind, isNullable: boolean) => ValueMapper | undefined;

export type RecordMapper = (record: UnknownRecord) => UnknownRecord;

type FieldMapper = (value: unknown, record: UnknownRecord) => unknown;

function createFieldMapper(type: FieldType, selectMapper: MapperSelector): FieldMapper | undefined {
  switch (type.kind) {
    case "enum":
      return undefined;
    case "struct": {
      const mapRecord = createRecordMapper(type.fields, selectMapper);
      return (value) => (isObject(value) ? mapRecord(value) : value);
    }
    case "list": {
      const mapItem = createFieldMapper(type.item, selectMapper);
      if (mapItem === undefined) return undefined;
      return (value, record) =>
        Array.isArray(value) ? value.map((item) => mapItem(item, record)) : value;
    }
    case "variant": {
      const mappers = new Map<unknown, ValueMapper | undefined>(
        Object.entries(type.cases).map(([name, kind]) => [
          name,
          selectMapper(kind, type.isNullable),
        ]),
      );
      return (value, record) => mappers.get(record[type.discriminator])?.(value) ?? value;
    }
    default:
      return selectMapper(type, type.isNullable);
  }
}

/** The mapped record has exactly `fields`, at every depth. An absent field becomes null, unless it is optional. */
export function createRecordMapper(fields: FieldTypes, selectMapper: MapperSelector): RecordMapper {
  const fieldMappers = Object.entries(fields).map(([name, type]) => ({
    name,
    isOptional: type.isOptional,
    mapField: createFieldMapper(type, selectMapper),
  }));
  const emptyRecord = Object.fromEntries(
    fieldMappers.filter(({ isOptional }) => !isOptional).map(({ name }) => [name, null]),
  );
  return (record) => {
    const mapped: Record<string, unknown> = { ...emptyRecord };
    fieldMappers.forEach(({ name, mapField }) => {
      const value = record[name];
      if (value === null || value === undefined) return;
      mapped[name] = mapField === undefined ? value : mapField(value, record);
    });
    return mapped;
  };
}
