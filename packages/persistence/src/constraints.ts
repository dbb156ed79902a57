import type { Entity, Records } from "@panetally/contracts/entities";
import { NumberTaken, OverLimit } from "@panetally/contracts/errors";
import { isStorable } from "@panetally/contracts/record-limits";
import * as Effect from "effect/Effect";

export type SavedDocument = Records["quote" | "invoice"];

export const filterDocuments = (
  records: ReadonlyArray<Records[Entity]>,
): ReadonlyArray<SavedDocument> => records.filter((record) => "lines" in record);

export const requireStorable = <Kind extends Entity>(
  entity: Kind,
  records: ReadonlyArray<Records[Kind]>,
): Effect.Effect<void, OverLimit> =>
  records.every((record) => isStorable(entity, record))
    ? Effect.void
    : Effect.fail(new OverLimit({ entity }));

/** Fails if two of `documents` have the same number and different ids. */
export function requireUniqueNumbers(
  documents: ReadonlyArray<{ readonly id: string; readonly number: string }>,
): Effect.Effect<void, NumberTaken> {
  const idsByNumber = new Map(documents.map(({ id, number }) => [number, id]));
  const duplicate = documents.find(({ id, number }) => idsByNumber.get(number) !== id);
  return duplicate === undefined
    ? Effect.void
    : Effect.fail(new NumberTaken({ number: duplicate.number }));
}
