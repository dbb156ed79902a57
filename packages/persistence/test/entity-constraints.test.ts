import { ENTITIES, ENTITY_DEFINITIONS, type Entity } from "@panetally/contracts/entities";
import { listReferences } from "@panetally/contracts/field-types";
import { getColumns, getTableName } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import { describe, expect, test } from "vitest";

import { getTable } from "../src/sqlite/tables";
import { openSqlite } from "./lib/sqlite-connection";

const { connection } = await openSqlite();

// A restore loads with foreign keys off, and relies on the entity definitions to match the tables.
describe.each(ENTITIES)("the table of %s", (entity) => {
  const { leafFields, uniqueFields = [] } = ENTITY_DEFINITIONS[entity];
  const table: SQLiteTable = getTable(entity);
  const getColumnName = (field: string) => getColumns(table)[field]!.name;
  const querySet = async (sql: string) =>
    new Set((await connection.rows(sql, [getTableName(table)])).flat());

  test("has a foreign key for exactly its references", async () => {
    const expected = listReferences(leafFields)
      .filter(({ path }) => path.length === 1)
      .map(
        ({ path, entity: target }) =>
          `${getColumnName(path[0]!)} ${getTableName(getTable(target as Entity))}`,
      );
    expect(
      await querySet(`SELECT "from" || ' ' || "table" FROM pragma_foreign_key_list(?)`),
    ).toEqual(new Set(expected));
  });

  test("has a unique index for exactly its unique fields", async () => {
    const sql = `SELECT c.name FROM pragma_index_list(?) i, pragma_index_info(i.name) c WHERE i."unique"`;
    expect(await querySet(sql)).toEqual(new Set(["id", ...uniqueFields].map(getColumnName)));
  });
});
