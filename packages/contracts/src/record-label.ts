import { isDay, isTimestamp, localDay } from "./days";
import { ENTITY_DEFINITIONS, type Entity } from "./entities";
import type { FieldType, UnknownRecord } from "./field-types";

const MAX_LABEL_LENGTH = 120;

/**
 * What identifies `record` to the user: its first required text, or else its first day, or else any
 * text. `record` may be invalid. Returns null if it has none of these.
 */
export function getRecordLabel(entity: Entity, record: UnknownRecord): string | null {
  const getStrings = (isIncluded: (type: FieldType) => boolean) =>
    Object.entries(ENTITY_DEFINITIONS[entity].fields).flatMap(([name, type]) => {
      const value = record[name];
      return isIncluded(type) && typeof value === "string" && value.trim() !== "" ? [value] : [];
    });
  const [label] = [
    ...getStrings(({ kind, isNullable }) => kind === "text" && !isNullable),
    ...getStrings(({ kind }) => kind === "day").filter(isDay),
    ...getStrings(({ kind }) => kind === "timestamp")
      .filter(isTimestamp)
      .map((timestamp) => localDay(new Date(timestamp))),
    ...getStrings(({ kind }) => kind === "text"),
  ];
  return label?.slice(0, MAX_LABEL_LENGTH) ?? null;
}
