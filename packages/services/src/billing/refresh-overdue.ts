import { getOverdueBound } from "@panetally/contracts/billing/invoice-status";
import { negateBound } from "@panetally/contracts/match";
import * as Effect from "effect/Effect";

import { transact, type Action } from "../action";
import { today } from "../environment";

/** Brings the stored status of every unpaid invoice up to date with the device's day. */
export const refreshOverdue = (): Action =>
  transact(
    Effect.fnUntraced(function* ({ setUnpaidStatus }) {
      const bound = getOverdueBound(yield* today);
      yield* setUnpaidStatus({ status: "sent", dueDate: bound }, "overdue");
      // The day can go back: a wrong clock is put right, or the phone travels west.
      yield* setUnpaidStatus({ status: "overdue", dueDate: negateBound(bound) }, "sent");
    }),
  );
