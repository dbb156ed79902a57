import type { ClientId, MaterialId } from "@panetally/contracts/ids";
import * as Effect from "effect/Effect";

import { changeRecords, type Action } from "../action";
import { Environment, now } from "../environment";
import { createProgressReporter, type ProgressOptions, type ProgressReporter } from "../progress";
import { buildMaterial } from "../stock/materials";
import { insertMaterials } from "../stock/move-stock";
import type { ImportPlan, PlannedRow } from "./plan-import";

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

/** Adds the plan's new records in one transaction. `planImport` has validated them. */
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
      return yield* saveInBatches(plan.added, progress, (inputs) =>
        insertMaterials(
          transaction,
          inputs.map((input) => buildMaterial(input, uuid() as MaterialId, timestamp)),
        ),
      );
    }),
  );
