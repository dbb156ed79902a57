import { BackupValueError } from "@panetally/contracts/backup/errors";
import type { Timestamp } from "@panetally/contracts/days";
import { BACKUP_LISTS } from "@panetally/contracts/entities";
import type { MaterialId, StockAdjustmentId } from "@panetally/contracts/ids";
import { MAX_QUANTITY } from "@panetally/contracts/numbers";
import type { Material, StockAdjustment } from "@panetally/contracts/stock/records";
import * as Effect from "effect/Effect";

import type { DeviceAction } from "../../action";
import { newId } from "../../environment";
import type { RecordBatch } from "../read/read-lists";

type StockBalances = {
  readonly addBatch: (batch: RecordBatch) => void;
  /** One for each material whose adjustments do not sum to its quantity, dated before all of them. */
  readonly createOpeningCorrections: DeviceAction<ReadonlyArray<StockAdjustment>>;
};

export function createStockBalances(): StockBalances {
  const materials: Array<Material> = [];
  const histories = new Map<MaterialId, { sum: number; earliest: Timestamp }>();

  function addAdjustment({ materialId, delta, createdAt }: StockAdjustment): void {
    const history = histories.get(materialId) ?? { sum: 0, earliest: createdAt };
    history.sum += delta;
    if (createdAt < history.earliest) history.earliest = createdAt;
    histories.set(materialId, history);
  }

  return {
    addBatch: ({ entity, records }) => {
      if (entity === "material") records.forEach((material) => materials.push(material));
      if (entity === "stockAdjustment") records.forEach(addAdjustment);
    },
    createOpeningCorrections: Effect.gen(function* () {
      const corrections: Array<StockAdjustment> = [];
      for (const [index, { id: materialId, name, quantity, updatedAt }] of materials.entries()) {
        const history = histories.get(materialId);
        const delta = quantity - (history?.sum ?? 0);
        if (delta === 0) continue;
        if (Math.abs(delta) > MAX_QUANTITY) {
          const path = `${BACKUP_LISTS.material.listKey}[${index}].quantity`;
          return yield* new BackupValueError({
            fault: "outOfRange",
            path,
            record: { entity: "material", label: name },
          });
        }
        const createdAt =
          history === undefined
            ? updatedAt
            : new Date(Date.parse(history.earliest) - 1).toISOString();
        const id = yield* newId<StockAdjustmentId>();
        corrections.push({
          id,
          materialId,
          jobId: null,
          delta,
          reason: "correction",
          kind: null,
          unitCost: null,
          supplier: null,
          note: null,
          createdAt,
        });
      }
      return corrections;
    }),
  };
}
