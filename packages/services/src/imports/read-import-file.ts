import type { ImportKind } from "@panetally/contracts/imports/columns";
import {
  ImportFileError,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
} from "@panetally/contracts/imports/errors";
import type { FileReader } from "@panetally/persistence/file-store";
import * as Effect from "effect/Effect";

import { parseCsv } from "./parse-csv";
import { isVCardText, parseVCards } from "./parse-vcards";
import { parseWorkbook } from "./parse-workbook";
import { listDataRows, type ImportTable } from "./table";

const isZip = (bytes: Uint8Array): boolean =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 0x03;

/** Parsers throw an `ImportFileError` for what they recognize. Anything else that they throw is `reason`. */
const tryParse = <Value>(reason: ImportFileError["reason"], parse: () => Value | Promise<Value>) =>
  Effect.tryPromise({
    try: async () => parse(),
    catch: (cause) =>
      cause instanceof ImportFileError ? cause : new ImportFileError({ reason, cause }),
  });

function parseText(kind: ImportKind, bytes: Uint8Array): ImportTable {
  const text = new TextDecoder("utf-8", { fatal: true }).decode(bytes).replace(/\r\n?/g, "\n");
  if (!isVCardText(text)) return parseCsv(kind, text);
  if (kind !== "client") throw new ImportFileError({ reason: "contactsOnly" });
  return parseVCards(text);
}

export const requireImportSize = (byteCount: number): Effect.Effect<void, ImportFileError> =>
  byteCount > MAX_IMPORT_BYTES
    ? Effect.fail(new ImportFileError({ reason: "tooLarge" }))
    : Effect.void;

/** Judges `file` by its content, since a picked file's name and type are not reliable. */
export const readImportFile = (
  kind: ImportKind,
  file: FileReader,
): Effect.Effect<ImportTable, ImportFileError> =>
  Effect.gen(function* () {
    yield* requireImportSize(file.size);
    const bytes = yield* tryParse("unreadable", () => file.read(0, file.size));
    const table = isZip(bytes)
      ? yield* tryParse("notWorkbook", () => parseWorkbook(kind, bytes))
      : yield* tryParse("notUtf8", () => parseText(kind, bytes));
    const rowCount = listDataRows(table).length;
    if (rowCount === 0) return yield* new ImportFileError({ reason: "empty" });
    if (rowCount > MAX_IMPORT_ROWS) return yield* new ImportFileError({ reason: "tooManyRows" });
    return table;
  });
