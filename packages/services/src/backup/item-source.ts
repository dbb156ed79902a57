import * as Effect from "effect/Effect";

/**
 * Passes its items to `onItem` in order, until that returns `"stop"`. Each call starts from the first
 * item. It stands in for `effect/Stream`, which would add 0.4 MB to each phone bundle.
 */
export type ItemSource<Item, SourceFailure = never> = <Failure, Needs>(
  onItem: (item: Item) => Effect.Effect<void | "stop", Failure, Needs>,
) => Effect.Effect<void | "stop", SourceFailure | Failure, Needs>;

export const createArraySource =
  <Item>(items: ReadonlyArray<Item>): ItemSource<Item> =>
  (onItem) =>
    Effect.gen(function* () {
      for (const item of items) {
        if ((yield* onItem(item)) === "stop") return "stop";
      }
    });
