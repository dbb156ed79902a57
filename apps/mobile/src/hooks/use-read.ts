import type { Entity } from "@panetally/contracts/entities";
import type { PagedQuery, Query } from "@panetally/persistence/query";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";

import { useBooks } from "@/hooks/use-books";

export type Reading<Data> = {
  /** Undefined until first read. The last result stays while a newer one is on its way. */
  readonly data: Data | undefined;
  /** Whether `data` answers the arguments given now. */
  readonly current: boolean;
  readonly failed: boolean;
  readonly retry: () => void;
};

export type PagedReading<Row> = Reading<ReadonlyArray<Row>> & {
  /** Names the arguments that the rows answer, so that a list knows when to go back to its top. */
  readonly answers: string | undefined;
  readonly hasMore: boolean;
  readonly loadMore: () => void;
};

type Asked = { readonly args: string; readonly commits: number; readonly size: number };
type Answer<Data> = Asked & { readonly data: Data | undefined; readonly failed: boolean };

/** Loads while the screen is in front, and again after each commit to what it reads. */
function useAnswer<Data>(
  reads: ReadonlyArray<Entity>,
  { args, size }: Omit<Asked, "commits">,
  load: (stillValid: Data | undefined) => Promise<Data>,
): Reading<Data> & { readonly answer: Answer<Data> | undefined } {
  const books = useBooks();
  const focused = useIsFocused();
  const commits = useSyncExternalStore(books.commits.subscribe, () =>
    focused ? reads.reduce((sum, entity) => sum + (books.commits.get()[entity] ?? 0), 0) : null,
  );
  const [answer, setAnswer] = useState<Answer<Data>>();
  const valid = answer?.args === args && answer.commits === commits;
  const answered = valid && answer.size === size;
  const ask = useEffectEvent(() => load(valid ? answer.data : undefined));

  useEffect(() => {
    if (commits === null || answered) return;
    let wanted = true;
    const settle = (data: Data | undefined, failed: boolean): void => {
      if (wanted) setAnswer({ args, commits, size, data, failed });
    };
    ask().then(
      (data) => settle(data, false),
      () => settle(undefined, true),
    );
    return () => {
      wanted = false;
    };
  }, [args, commits, size, answered]);

  return {
    answer,
    data: answer?.data,
    current: answer?.args === args,
    failed: answer?.failed ?? false,
    retry: () => setAnswer(undefined),
  };
}

export function useRead<Args, Data>(query: Query<Args, Data>, args: NoInfer<Args>): Reading<Data> {
  const { read } = useBooks();
  return useAnswer<Data>(query.reads, { args: JSON.stringify([args]), size: 1 }, () =>
    read(query, args),
  );
}

export function usePagedRead<Args, Row>(
  query: PagedQuery<Args, Row>,
  filter: NoInfer<Args>,
  pageSize = 30,
): PagedReading<Row> {
  const { read } = useBooks();
  const args = JSON.stringify(filter);
  const [reach, setReach] = useState({ args, size: pageSize });
  if (reach.args !== args) setReach({ args, size: pageSize });

  const { answer, ...reading } = useAnswer<ReadonlyArray<Row>>(
    query.reads,
    reach,
    async (held = []) => [
      ...held,
      ...(await read(query, { ...filter, offset: held.length, limit: reach.size - held.length })),
    ],
  );
  const hasMore = answer !== undefined && answer.data?.length === answer.size;
  return {
    ...reading,
    answers: answer?.args,
    hasMore,
    loadMore: () => {
      if (hasMore && reading.current) setReach({ args, size: answer.size + pageSize });
    },
  };
}
