import {
  documentNumber,
  findFreeSequence,
  recordGivenNumber,
  SERIES,
  type DocumentKind,
} from "@panetally/contracts/billing/numbering";
import { listUsedRanges } from "@panetally/contracts/billing/used-numbers";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import { getRecordOrFail, type Action } from "../action";

/** Runs in the transaction of the first save, so that a save which fails uses no number. */
export const takeNumber = (transaction: Transaction, kind: DocumentKind): Action<string> =>
  Effect.gen(function* () {
    const settings = yield* getRecordOrFail(transaction, "settings", SINGLETON_ID);
    const prefix = settings[SERIES[kind].prefix];
    const usedRanges = listUsedRanges(settings);
    const listHolders = (sequence: number) =>
      transaction.list(kind, { number: documentNumber(prefix, sequence) });

    // A number made under another prefix, or brought in by a restore, can still be in the way.
    let sequence = findFreeSequence(usedRanges, prefix, settings[SERIES[kind].next]);
    while ((yield* listHolders(sequence)).length > 0) {
      sequence = findFreeSequence(usedRanges, prefix, sequence + 1);
    }
    yield* transaction.setSequences(recordGivenNumber(settings, prefix, sequence));
    return documentNumber(prefix, sequence);
  });
