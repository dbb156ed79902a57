import { isDay } from "@panetally/contracts/days";
import type { JobId, VisitId } from "@panetally/contracts/ids";
import type { Job } from "@panetally/contracts/jobs/records";
import type { Visit } from "@panetally/contracts/visits/records";
import { moveVisitDays } from "@panetally/contracts/visits/schedule";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { failValidation, getRecordOrFail, type Action } from "../action";
import { newId, now } from "../environment";

const listFittings = (transaction: Transaction, jobId: JobId): Action<ReadonlyArray<Visit>> =>
  transaction.list("visit", { jobId, kind: "fitting" });

const UNTIMED = { startTime: null, durationMinutes: null, reminder: null, note: null } as const;

/** Call after the job's `scheduledDate` has changed. A fitting that moves keeps its length and its time. */
export const syncFitting = (transaction: Transaction, { id: jobId, scheduledDate }: Job): Action =>
  Effect.gen(function* () {
    if (scheduledDate === null)
      return yield* transaction.delete("visit", { jobId, kind: "fitting" });
    const [stored] = yield* listFittings(transaction, jobId);
    const fitting: Visit =
      stored === undefined
        ? {
            ...UNTIMED,
            id: yield* newId<VisitId>(),
            jobId,
            kind: "fitting",
            firstDay: scheduledDate,
            lastDay: scheduledDate,
          }
        : { ...stored, ...moveVisitDays(stored, scheduledDate) };
    if (!isDay(fitting.lastDay))
      return yield* failValidation({ path: "scheduledDate", code: "notADay" });
    yield* transaction.save("visit", [fitting]);
  });

/** Call after one of the job's visits has changed. */
export const syncScheduledDate = (transaction: Transaction, jobId: JobId): Action =>
  Effect.gen(function* () {
    const job = yield* getRecordOrFail(transaction, "job", jobId);
    const [fitting] = yield* listFittings(transaction, jobId);
    const scheduledDate = fitting?.firstDay ?? null;
    if (scheduledDate !== job.scheduledDate)
      yield* transaction.save("job", [{ ...job, scheduledDate, updatedAt: yield* now }]);
  });
