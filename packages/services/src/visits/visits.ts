import type { VisitId } from "@panetally/contracts/ids";
import type { Job } from "@panetally/contracts/jobs/records";
import { getCompletedDay } from "@panetally/contracts/jobs/report-day";
import { VisitInput, VisitRef } from "@panetally/contracts/visits/inputs";
import type { Visit } from "@panetally/contracts/visits/records";
import * as Effect from "effect/Effect";

import { failValidation, getRecordOrFail, service, type Service } from "../action";
import { newId } from "../environment";
import { syncScheduledDate } from "./fittings";

/** Fails for a visit that no diary would show. */
const requireTakesPlace = Effect.fnUntraced(function* (job: Job, { kind, firstDay }: VisitInput) {
  if (job.status === "cancelled") yield* failValidation({ path: "kind", code: "jobCancelled" });
  const completedDay = getCompletedDay(job);
  if (kind === "fitting" && completedDay !== null && firstDay > completedDay)
    yield* failValidation({ path: "kind", code: "jobCompleted" });
});

/** A fitting replaces the one that its job has. An edit keeps the visit on its job. */
export const saveVisit: Service<VisitInput, Visit> = service(
  VisitInput,
  function* (input, transaction) {
    const stored =
      input.id === null ? null : yield* getRecordOrFail(transaction, "visit", input.id);
    const job = yield* getRecordOrFail(transaction, "job", stored?.jobId ?? input.jobId);
    if (stored?.firstDay !== input.firstDay || stored.kind !== input.kind)
      yield* requireTakesPlace(job, input);
    const visit: Visit = {
      ...input,
      id: input.id ?? (yield* newId<VisitId>()),
      jobId: job.id,
      durationMinutes: input.startTime === null ? null : input.durationMinutes,
    };
    if (visit.kind === "fitting" && stored?.kind !== "fitting")
      yield* transaction.delete("visit", { jobId: job.id, kind: "fitting" });
    yield* transaction.save("visit", [visit]);
    yield* syncScheduledDate(transaction, job.id);
    return visit;
  },
);

export const deleteVisit: Service<VisitRef> = service(VisitRef, function* ({ id }, transaction) {
  const { jobId } = yield* getRecordOrFail(transaction, "visit", id);
  yield* transaction.delete("visit", { id });
  yield* syncScheduledDate(transaction, jobId);
});
