import * as Effect from "effect/Effect";

import { fileStore } from "@/lib/files";

// A database that will not open is kept, and a restore fills the next one. An empty file in this
// directory, named by the number, says that a database holds the books. It is there whole or not at all.
const MARKS = "databases";

export const FIRST_DATABASE = 1;

export const databaseName = (number: number): string =>
  number === FIRST_DATABASE ? "panetally.db" : `panetally-${number}.db`;

/** Null until the first launch has made one. */
export async function databaseInUse(): Promise<number | null> {
  const marks = await Effect.runPromise(fileStore.files(MARKS));
  const numbers = marks.map(({ name }) => Number(name)).filter(Number.isInteger);
  return numbers.length === 0 ? null : Math.max(...numbers);
}

export const markInUse = (number: number): Promise<void> =>
  Effect.runPromise(
    Effect.flatMap(
      fileStore.create({ directory: MARKS, name: String(number) }),
      ({ close }) => close,
    ),
  );
