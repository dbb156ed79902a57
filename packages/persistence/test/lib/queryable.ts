import { firstSettings } from "@panetally/contracts/settings/defaults";

import type { Page, PagedQuery } from "../../src/query";
import { recordsIn } from "./repositories";
import { openSqlite } from "./sqlite-connection";

/** A database that holds only the settings. */
export const queryable = async () => {
  const { repository, read, connection } = await openSqlite();
  const { put, list } = recordsIn(repository);
  const settings = await put(
    "settings",
    firstSettings({ language: "en", currency: { symbol: "$", decimals: 2 } }),
  );

  /** One field of each row that the query gives. */
  const column = async <Args, Row>(
    field: keyof Row,
    query: PagedQuery<Args, Row>,
    args: Args & Partial<Page>,
  ) => (await read(query, { limit: 1000, offset: 0, ...args })).map((row) => row[field]);

  return { put, list, read, column, connection, settings };
};
