import type { RecordCounts } from "@panetally/contracts/backup/format";
import { isSound, recordCounts } from "@panetally/persistence/queries/backup";
import { prepareReplacement } from "@panetally/services/backup/prepare-replacement";
import type { RunAction } from "@panetally/services/run-action";

import { openNumbered, type Database } from "@/lib/database";
import { databaseInUse, FIRST_DATABASE, markInUse } from "@/lib/database-number";

type RestoreTarget = {
  readonly runAction: RunAction;
  /** Null where the records on the device cannot be read. */
  readonly counts: RecordCounts | null;
  /** To be called once the restore has committed. */
  readonly adopt: () => Promise<void>;
};

/** The books in use, or a new database where they are damaged or would not open. */
export async function restoreTargetFor(books: Database | null): Promise<RestoreTarget> {
  if (books !== null && (await books.read(isSound, null).catch(() => false))) {
    const counts = await books.read(recordCounts, null);
    return { runAction: books.runAction, counts, adopt: async () => {} };
  }

  const number = ((await databaseInUse()) ?? FIRST_DATABASE) + 1;
  const opened = await openNumbered(number, { mayBeNew: true });
  if (opened.status !== "open") throw new Error("A new database could not be made");
  const { runAction } = opened.books;
  const prepared = await runAction(prepareReplacement(books?.settings.get().highestSeq ?? []));
  if (!prepared.ok) throw prepared.failure;
  return { runAction, counts: null, adopt: () => markInUse(number) };
}
