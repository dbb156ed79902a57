import type { Supplier } from "@panetally/contracts/suppliers/records";
import { orders, suppliers } from "@panetally/db/tables/orders";
import { desc, eq, sql } from "drizzle-orm";

import type { PagedQuery, Query, Sql } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { contains, everyWord, hasId } from "./fragments";

const selectSuppliers = (db: Sql) => db.select(getRecordColumns("supplier")).from(suppliers);

/** By name. */
export const supplierList: PagedQuery<{ readonly search?: string }, Supplier> = {
  reads: ["supplier"],
  run: (db, { search, limit, offset }) =>
    selectSuppliers(db)
      .where(everyWord(search, (word) => contains(suppliers.searchText, word)))
      .orderBy(suppliers.sortText, suppliers.seq)
      .limit(limit)
      .offset(offset),
};

export const supplierDetail: Query<{ readonly id: string }, Supplier | null> = {
  reads: ["supplier"],
  run: async (db, { id }) => {
    const [supplier] = await selectSuppliers(db).where(hasId(suppliers.id, id));
    return supplier ?? null;
  },
};

/** The supplier of the latest order that has glass, or with `hasGlass` false, that has none. */
export async function findLastSupplier(db: Sql, hasGlass: boolean): Promise<Supplier | null> {
  const [supplier] = await db
    .select(getRecordColumns("supplier"))
    .from(orders)
    .crossJoin(suppliers)
    .where(
      sql`${eq(suppliers.id, orders.supplierId)} and (${orders.glass} <> '[]') = ${Number(hasGlass)}`,
    )
    .orderBy(desc(orders.seq))
    .limit(1);
  return supplier ?? null;
}
