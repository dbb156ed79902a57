import { localDay } from "@panetally/contracts/days";
import { getNameKey } from "@panetally/contracts/search";
import { sql } from "drizzle-orm";

import type { Sql } from "../query";

/** By material id, the name of the supplier of its latest order or purchase that has one. */
export async function findMaterialSuppliers(
  db: Sql,
  materialIds: ReadonlyArray<string>,
): Promise<ReadonlyMap<string, string>> {
  const ids = sql`(select value from json_each(${JSON.stringify(materialIds)}))`;
  // With `max`, SQLite takes a group's other columns from the row that has the maximum.
  const lastOrders = await db.values<[string, string, string, string]>(sql`
    select item.value ->> 'materialId', suppliers.name, orders.number, orders.date, max(orders.seq)
    from orders indexed by orders_with_stock
    cross join suppliers on suppliers.id = orders.supplier_id
    cross join json_each(orders.stock) as item
    where orders.stock <> '[]' and item.value ->> 'materialId' in ${ids}
    group by 1`);
  const lastPurchases = await db.values<[string, string, string | null, string]>(sql`
    select material_id, supplier, note, created_at from stock_adjustments where seq in (
      select (select seq from stock_adjustments where material_id = ids.value and supplier is not null order by seq desc limit 1)
      from ${ids} as ids)`);

  const ordersByMaterial = new Map(
    lastOrders.map(([id, name, number, date]) => [id, { name, number, date }]),
  );
  const names = new Map(lastOrders.map(([id, name]) => [id, name]));
  // A purchase holds its supplier as typed, so two spellings of one name are joined.
  const spellings = new Map(lastOrders.map(([, name]) => [getNameKey(name), name]));
  for (const [id, supplier, note, createdAt] of lastPurchases) {
    const order = ordersByMaterial.get(id);
    // The purchase that an order made has its number as the note, and the name that the supplier had then.
    if (order && (order.number === note || order.date > localDay(new Date(createdAt)))) continue;
    const key = getNameKey(supplier);
    const name = spellings.get(key) ?? supplier;
    spellings.set(key, name);
    names.set(id, name);
  }
  return names;
}
