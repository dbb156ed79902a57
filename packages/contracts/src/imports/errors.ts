import * as Data from "effect/Data";

export const MAX_IMPORT_BYTES: number = 20 * 2 ** 20;
export const MAX_IMPORT_ROWS = 50_000;

/** The file as a whole cannot be imported. `rowNumber` goes with `unclosedQuote`. */
export class ImportFileError extends Data.TaggedError("ImportFileError")<{
  readonly reason:
    | "unreadable"
    | "tooLarge"
    | "tooManyRows"
    | "empty"
    | "notUtf8"
    | "notWorkbook"
    | "unclosedQuote"
    | "contactsOnly";
  readonly rowNumber?: number;
  readonly cause?: unknown;
}> {}
