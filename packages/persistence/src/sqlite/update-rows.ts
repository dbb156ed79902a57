import type { UnknownRecord } from "@panetally/contracts/field-types";

import type { Connection } from "../connection";
import { batchesOf } from "./batches";

/** Each of `rows` has its `seq`, and the new values by column name. An object or an array is stored as JSON. */
export async function updateRowsBySeq(
  connection: Connection,
  tableName: string,
  rows: ReadonlyArray<UnknownRecord>,
): Promise<void> {
  const assignments = Object.keys(rows[0] ?? {})
    .filter((column) => column !== "seq")
    .map((column) => `"${column}" = item.value ->> '${column}'`);
  const statement = `UPDATE ${tableName} SET ${assignments.join()} FROM json_each(?) AS item WHERE seq = item.value ->> 'seq'`;
  for (const batch of batchesOf(rows)) await connection.run(statement, [JSON.stringify(batch)]);
}
