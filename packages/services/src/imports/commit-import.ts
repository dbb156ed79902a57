import type { ClientId, MaterialId, ProductId } from "@panetally/contracts/ids";
import { createBlankProduct } from "@panetally/contracts/products/defaults";
import { getDefaultMeasure } from "@panetally/contracts/settings/defaults";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import * as Effect from "effect/Effect";

import { changeRecords, getRecordOrFail, type Action } from "../action";
import { Environment, now } from "../environment";
import { createProgressReporter, type ProgressOptions, type ProgressReporter } from "../progress";
import { buildMaterial } from "../stock/materials";
import { insertMaterials } from "../stock/move-stock";
import type { ImportPlan } from "./plan-import";
import type { PlannedRow } from "./planned-rows";

const ROWS_PER_BATCH = 250;

const saveInBatches = Effect.fnUntraced(function* <Input>(
  rows: ReadonlyArray<PlannedRow<Input>>,
  progress: ProgressReporter,
  saveBatch: (inputs: ReadonlyArray<Input>) => Action,
) {
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_BATCH) {
    yield* progress.report(offset / rows.length);
    yield* saveBatch(rows.slice(offset, offset + ROWS_PER_BATCH).map(({ input }) => input));
  }
});

/** Writes the plan's new and updated records in one transaction. `planImport` has validated them. */
export const commitImport = (plan: ImportPlan, options?: ProgressOptions): Action =>
  changeRecords(
    Effect.fnUntraced(function* (transaction) {
      const progress = createProgressReporter(options);
      const { uuid } = yield* Environment;
      const timestamp = yield* now;
      if (plan.kind === "client")
        return yield* saveInBatches(plan.added, progress, (inputs) =>
          transaction.save(
            "client",
            inputs.map((input) => ({
              ...input,
              id: uuid() as ClientId,
              createdAt: timestamp,
              updatedAt: timestamp,
            })),
          ),
        );
      if (plan.kind === "product") {
        const settings = yield* getRecordOrFail(transaction, "settings", SINGLETON_ID);
        const blankProduct = createBlankProduct(getDefaultMeasure(settings));
        const addedRows = plan.added.map(({ number, input }) => ({
          number,
          input: { ...blankProduct, ...input, id: uuid() as ProductId },
        }));
        return yield* saveInBatches([...addedRows, ...plan.updated], progress, (products) =>
          transaction.save("product", products),
        );
      }
      return yield* saveInBatches(plan.added, progress, (inputs) =>
        insertMaterials(
          transaction,
          inputs.map((input) => buildMaterial(input, uuid() as MaterialId, timestamp)),
        ),
      );
    }),
  );
