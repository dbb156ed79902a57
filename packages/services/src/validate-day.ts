import type { Day } from "@panetally/contracts/days";
import * as Effect from "effect/Effect";

import { failValidation, type Action } from "./action";
import { today } from "./environment";

/** Fails on the field at `path` if `day` is after today. */
export const requireNotInFuture = (path: string, day: Day): Action =>
  Effect.flatMap(today, (currentDay) =>
    day > currentDay ? failValidation({ path, code: "inTheFuture" }) : Effect.void,
  );
