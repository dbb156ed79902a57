import { localDay } from "@panetally/contracts/days";
import { getNameKey } from "@panetally/contracts/search";
import { HAS_MATERIALS } from "@panetally/db/tables/orders";
import { sql } from "drizzle-orm";

import type { Sql } from "../query";

/** By material id, the name of the supplier of its latest order or purchase that has one. */
export async function findMaterialSuppliers(
  db: Sql,
  materialIds: ReadonlyArray<string>,
): Promise<ReadonlyMap<string, string>> {
  const ids = sql`(select value from json_each(${JSON.stringify(materialIds)}))`;
  // For each material, the index is read from the latest order back to the first match.
  const lastOrders = await db.values<[string, string, string, string]>(sql`
    select ids.value, suppliers.name, orders.number, orders.date
    from ${ids} as ids
    cross join orders on orders.seq = (
      select seq from orders indexed by orders_with_materials
      where ${HAS_MATERIALS} and instr(material_ids, ids.value) and instr(stock, ids.value) and supplier_id is not null
      order by seq desc limit 1)
    cross join suppliers on suppliers.id = orders.supplier_id`);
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
