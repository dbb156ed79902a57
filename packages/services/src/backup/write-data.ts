import { writeFields, type Fields } from "@panetally/contracts/backup/fields";
import {
  LINE_LISTS,
  LIST_KEYS,
  SCHEMA_VERSION,
  type Listed,
} from "@panetally/contracts/backup/format";
import type { Timestamp } from "@panetally/contracts/days";
import type { Records } from "@panetally/contracts/entities";
import type { Settings } from "@panetally/contracts/settings/records";
import { documentsAmong } from "@panetally/persistence/rows";
import * as Struct from "effect/Struct";

export type DataWriter = {
  readonly add: <Kind extends Listed>(entity: Kind, page: ReadonlyArray<Records[Kind]>) => void;
  readonly chunks: () => ReadonlyArray<Uint8Array>;
};

const KEYS = [...Object.values(LIST_KEYS), ...Object.values(LINE_LISTS).map(({ key }) => key)];

const bytesOf = (text: string): Uint8Array => new TextEncoder().encode(text);

/** Builds `data.json` a page at a time, so that the records are never all held as objects. */
export const dataWriter = (exportedAt: Timestamp, settings: Settings): DataWriter => {
  const pages = new Map(KEYS.map((key) => [key, Array.of<Uint8Array>()]));

  const append = (key: string, records: ReadonlyArray<Fields>) => {
    const earlier = pages.get(key);
    const items = JSON.stringify(records.map(writeFields)).slice(1, -1);
    if (items !== "") earlier?.push(bytesOf(earlier.length === 0 ? items : `,${items}`));
  };

  return {
    add: (entity: Listed, page) => {
      if (entity !== "quote" && entity !== "invoice") return append(LIST_KEYS[entity], page);
      const documents = documentsAmong(page);
      const { key, owner } = LINE_LISTS[entity];
      append(
        LIST_KEYS[entity],
        documents.map((document) => Struct.omit(document, ["lines"])),
      );
      append(
        key,
        documents.flatMap(({ id, lines }) => lines.map((line) => ({ ...line, [owner]: id }))),
      );
    },
    chunks: () => {
      const head = JSON.stringify({
        schemaVersion: SCHEMA_VERSION,
        exportedAt,
        settings: writeFields(Struct.omit(settings, ["id"])),
      });
      return [
        bytesOf(head.slice(0, -1)),
        ...[...pages].flatMap(([key, items]) => [bytesOf(`,"${key}":[`), ...items, bytesOf("]")]),
        bytesOf("}"),
      ];
    },
  };
};
