import type { Entity } from "@panetally/contracts/entities";
import type { SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

/** Rows arrive as arrays, so raw SQL goes through `values`, never `all` or `get`. */
export type Sql = SqliteRemoteDatabase;

export type Query<Args, Result> = {
  /** A commit to any of these makes the result stale. */
  readonly reads: ReadonlyArray<Entity>;
  readonly run: (sql: Sql, args: Args) => Promise<Result>;
};

export type Page = { readonly limit: number; readonly offset: number };

export type PagedQuery<Args, Row> = Query<Args & Page, ReadonlyArray<Row>>;

/** Runs a query in its turn, so that it never sees half of a transaction. */
export type Read = <Args, Result>(query: Query<Args, Result>, args: Args) => Promise<Result>;
