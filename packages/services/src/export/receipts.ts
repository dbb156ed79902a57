import { MAX_ENTRIES, MAX_PART_BYTES } from "@panetally/contracts/backup/format";
import { attempt, ExportTooLargeError } from "@panetally/contracts/errors";
import { sumOf } from "@panetally/contracts/numbers";
import type { Period } from "@panetally/contracts/reports/periods";
import type { FileLocation } from "@panetally/persistence/file-store";
import { periodReceipts } from "@panetally/persistence/queries/export";
import type { Read } from "@panetally/persistence/query";
import * as Effect from "effect/Effect";

import type { Action } from "../action";
import { readFileSizes } from "../files";

/** `path` is the photo's path in the export's ZIP. */
export type ExportedReceipt = FileLocation & { readonly path: string; readonly size: number };

export type ReceiptPlan = {
  readonly receipts: ReadonlyArray<ExportedReceipt>;
  readonly missingReceiptCount: number;
};

/** Names the receipts of `period` by day and position, so that no text of the user's is in a path. */
export const planReceipts = (read: Read, period: Period): Action<ReceiptPlan> =>
  Effect.gen(function* () {
    const rows = yield* attempt(() => read(periodReceipts, period));
    const sizes =
      rows[0] === undefined ? new Map<string, number>() : yield* readFileSizes(rows[0].directory);
    const receipts = rows
      .map(({ directory, name, date }, index) => ({
        directory,
        name,
        path: `receipts/${date}-${String(index + 1).padStart(4, "0")}${/\.\w+$/.exec(name)?.[0] ?? ""}`,
        size: sizes.get(name) ?? 0,
      }))
      .filter(({ size }) => size > 0);

    if (receipts.length > MAX_ENTRIES || sumOf(receipts.map(({ size }) => size)) > MAX_PART_BYTES)
      return yield* new ExportTooLargeError();
    return { receipts, missingReceiptCount: rows.length - receipts.length };
  });
