import * as Schema from "effect/Schema";

import { Day } from "../day-schemas";
import { JobId, VisitId } from "../ids";
import { wholeNumber } from "../number-schemas";
import { Note, Text } from "../text";
import { isTime, MINUTES_PER_DAY } from "../times";
import { rule } from "../validation";
import { VISIT_KINDS } from "./kinds";
import { REMINDERS } from "./reminders";

export const endsAfterStart = rule<{ readonly firstDay: Day; readonly lastDay: Day }>(
  "beforeFirstDay",
  ({ firstDay, lastDay }) => lastDay >= firstDay,
  { at: "lastDay" },
);

export const Visit = Schema.Struct({
  id: VisitId,
  jobId: JobId,
  /** A job has at most one fitting, and its `firstDay` is the job's `scheduledDate`. */
  kind: Schema.Literals(VISIT_KINDS),
  firstDay: Day,
  lastDay: Day,
  /** This and `durationMinutes` apply to each of its days. */
  startTime: Schema.NullOr(Text.check(rule("invalid", isTime))),
  durationMinutes: Schema.NullOr(wholeNumber(1, MINUTES_PER_DAY)),
  reminder: Schema.NullOr(Schema.Literals(REMINDERS)),
  note: Note,
}).check(endsAfterStart);
export type Visit = typeof Visit.Type;
