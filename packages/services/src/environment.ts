import { localDay, type Day, type Timestamp } from "@panetally/contracts/days";
import * as Context from "effect/Context";
import * as Effect from "effect/Effect";

/** The clock and the source of ids are passed in, so that tests can set them. */
export class Environment extends Context.Service<
  Environment,
  { readonly clock: () => Date; readonly uuid: () => string }
>()("Environment") {}

export const now: Effect.Effect<Timestamp, never, Environment> = Environment.useSync(({ clock }) =>
  clock().toISOString(),
);

export const today: Effect.Effect<Day, never, Environment> = Environment.useSync(({ clock }) =>
  localDay(clock()),
);

export const newId = <Id extends string>(): Effect.Effect<Id, never, Environment> =>
  Environment.useSync(({ uuid }) => uuid() as Id);
