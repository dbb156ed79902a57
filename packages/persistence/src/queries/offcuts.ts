import type { Offcut } from "@panetally/contracts/cutting/records";
import { offcuts } from "@panetally/db/tables/cutting";
import { sql } from "drizzle-orm";

import type { Query } from "../query";
import { getRecordColumns } from "../sqlite/tables";
import { hasId } from "./fragments";

/** For a select from `materials`. Only a material with a stock size has offcuts to look up. */
const selectTotal = (aggregate: string) =>
  sql
    .raw(
      `iif(materials.stock_size is null, 0, (select ${aggregate} from offcuts where material_id = materials.id))`,
    )
    .mapWith(Number);

export const OFFCUT_TOTAL_COLUMNS = {
  offcutCount: selectTotal("count(*)"),
  offcutQuantity: selectTotal("coalesce(sum(offcuts.quantity), 0)"),
};

/** The oldest first. */
export const materialOffcuts: Query<{ readonly materialId: string }, ReadonlyArray<Offcut>> = {
  reads: ["offcut"],
  run: (db, { materialId }) =>
    db
      .select(getRecordColumns("offcut"))
      .from(offcuts)
      .where(hasId(offcuts.materialId, materialId))
      .orderBy(offcuts.seq),
};
