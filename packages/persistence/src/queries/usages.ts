import type { JobId } from "@panetally/contracts/ids";
import { FIRST_DEVICE_STATE } from "@panetally/contracts/settings/defaults";
import type { Measure } from "@panetally/contracts/stock/records";
import type { NamedUsage } from "@panetally/contracts/stock/usage";
import { materials } from "@panetally/db/tables/materials";
import { deviceState } from "@panetally/db/tables/settings";
import { materialUsages } from "@panetally/db/tables/stock";
import { eq } from "drizzle-orm";

import type { Query } from "../query";
import { getRecordColumns } from "../sqlite/tables";

/** In the order in which they were logged. */
export const jobUsages: Query<{ readonly jobId: JobId }, ReadonlyArray<NamedUsage>> = {
  reads: ["material", "materialUsage"],
  run: (db, { jobId }) =>
    db
      .select({
        ...getRecordColumns("materialUsage"),
        name: materials.name,
        unit: materials.unit,
        materialUnitCost: materials.unitCost,
      })
      .from(materialUsages)
      .innerJoin(materials, eq(materials.id, materialUsages.materialId))
      .where(eq(materialUsages.jobId, jobId))
      .orderBy(materialUsages.seq),
};

export const lastMeasure: Query<null, Measure> = {
  reads: ["deviceState"],
  run: async (db) => {
    const [device] = await db.select({ measure: deviceState.lastMeasure }).from(deviceState);
    return device?.measure ?? FIRST_DEVICE_STATE.lastMeasure;
  },
};
