import { localDay, type Day, type Timestamp } from "@panetally/contracts/days";
import * as Cause from "effect/Cause";
import * as Context from "effect/Context";
import * as Effect from "effect/Effect";

/** `source` names the operation that failed. */
export type LogError = (source: string, error: unknown) => void;

/** The clock, the source of ids and the error log are passed in, so that tests can set them. */
export class Environment extends Context.Service<
  Environment,
  { readonly clock: () => Date; readonly uuid: () => string; readonly logError: LogError }
>()("Environment") {}

export const now: Effect.Effect<Timestamp, never, Environment> = Environment.useSync(({ clock }) =>
  clock().toISOString(),
);

export const today: Effect.Effect<Day, never, Environment> = Environment.useSync(({ clock }) =>
  localDay(clock()),
);

export const newId = <Id extends string>(): Effect.Effect<Id, never, Environment> =>
  Environment.useSync(({ uuid }) => uuid() as Id);

/** For work whose failure must not reach the user: logs it and succeeds. */
export const logFailure =
  (source: string) =>
  <Needs>(
    effect: Effect.Effect<void, unknown, Needs>,
  ): Effect.Effect<void, never, Needs | Environment> =>
    Effect.catchCause(effect, (cause) =>
      Environment.useSync(({ logError }) => logError(source, Cause.squash(cause))),
    );
