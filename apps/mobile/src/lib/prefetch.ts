import type { Entity } from "@panetally/contracts/entities";
import type { Query } from "@panetally/persistence/query";

import type { Database } from "@/lib/database";

/** Identifies the arguments and the database state that a result belongs to. */
export type QueryVersion = { readonly argsKey: string; readonly commitCount: number };

type PrefetchedResult<Data> = QueryVersion & { readonly data: Data };

const prefetchedResults = new Map<unknown, PrefetchedResult<unknown>>();

// The array gives `undefined` a serialization.
export const serializeArgs = (args: unknown): string => JSON.stringify([args]);

export const countCommits = ({ commits }: Database, entities: ReadonlyArray<Entity>): number =>
  entities.reduce((sum, entity) => sum + (commits.get()[entity] ?? 0), 0);

/** Runs `query` before its screen mounts, so that the screen's first render has the data. */
export async function prefetchQuery<Args, Data>(
  database: Database,
  query: Query<Args, Data>,
  args: NoInfer<Args>,
): Promise<void> {
  const commitCount = countCommits(database, query.reads);
  const data = await database.read(query, args);
  prefetchedResults.set(query, { argsKey: serializeArgs(args), commitCount, data });
}

/** Returns undefined if `argsKey` differs, or if a commit has made the result stale. */
export function getPrefetchedResult<Args, Data>(
  database: Database,
  query: Query<Args, Data>,
  argsKey: string,
): PrefetchedResult<Data> | undefined {
  const result = prefetchedResults.get(query) as PrefetchedResult<Data> | undefined;
  const isValid =
    result?.argsKey === argsKey && result.commitCount === countCommits(database, query.reads);
  return isValid ? result : undefined;
}
