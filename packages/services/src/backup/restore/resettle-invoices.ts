import { attempt } from "@panetally/contracts/errors";
import { applyLedger } from "@panetally/contracts/payments/ledger";
import { inconsistentInvoiceIds } from "@panetally/persistence/queries/payments";
import type { SqliteDatabase } from "@panetally/persistence/sqlite/database";
import * as Effect from "effect/Effect";

import { getRecordOrFail, type DeviceAction } from "../../action";
import { readLedger } from "../../billing/invoice-context";
import { today } from "../../environment";

/** Applies its ledger to each invoice whose stored amounts or status disagree with it, as after a salvage. */
export const resettleInvoices = (database: SqliteDatabase): DeviceAction =>
  Effect.gen(function* () {
    const ids = yield* attempt(() => database.read(inconsistentInvoiceIds, null));
    yield* database.repository.transact(
      Effect.fnUntraced(function* (transaction) {
        for (const id of ids) {
          const invoice = yield* getRecordOrFail(transaction, "invoice", id);
          const settled = applyLedger(invoice, yield* readLedger(transaction, id), yield* today);
          // A refund can outlast the payment that it returned.
          yield* transaction.save("invoice", [
            { ...settled, paidAmount: Math.max(0, settled.paidAmount) },
          ]);
        }
      }),
    );
  });
