import {
  CutPlanRef,
  LayoutsInput,
  NewCutPlan,
  ReplanInput,
  TickInput,
} from "@panetally/contracts/cutting/inputs";
import { areAllNeeded, refreshPieces } from "@panetally/contracts/cutting/pieces";
import { listPlanPieces, removePieces } from "@panetally/contracts/cutting/plans";
import {
  countPieces,
  createProblem,
  listUncuttablePieces,
  toCutLayouts,
} from "@panetally/contracts/cutting/problem";
import type { CutList, CutPlan } from "@panetally/contracts/cutting/records";
import {
  CutPlanDefectError,
  CutPlanStateError,
  MaterialArchived,
  PieceLimitError,
  UncuttablePiecesError,
} from "@panetally/contracts/errors";
import type { CutListId, CutPlanId, MaterialId } from "@panetally/contracts/ids";
import { MAX_PIECE_COUNT } from "@panetally/optimiser/limits";
import { searchPlans } from "@panetally/optimiser/search";
import type { Transaction } from "@panetally/persistence/repository";
import * as Arrays from "effect/Array";
import * as Effect from "effect/Effect";

import { decode, getRecordOrFail, service, type Service, transact } from "../action";
import { newId, now } from "../environment";
import { readJobNeeds, readNeedSources } from "../openings/read-needs";
import { readRack } from "../stock/read-rack";
import { removePlan } from "./plan-links";
import { getUnfinishedPlan, requireSoundPlan } from "./plan-state";

type JobPieces = Pick<CutList, "jobId" | "pieces">;

/** One list for each job, with its changed openings copied again. No stored cut list may hold the pieces of `lists`. */
const refreshLists = Effect.fnUntraced(function* (
  transaction: Transaction,
  materialId: MaterialId,
  lists: ReadonlyArray<JobPieces>,
) {
  const refreshed: Array<JobPieces> = [];
  for (const group of Object.values(Arrays.groupBy(lists, ({ jobId }): string => jobId))) {
    const [{ jobId }] = group;
    const sources = yield* readNeedSources(transaction, jobId);
    const pieces = refreshPieces({ materialId, pieces: listPlanPieces(group) }, sources);
    refreshed.push({ jobId, pieces });
  }
  return refreshed;
});

/** Saves the plan with the optimiser's first layouts, and one cut list for each job. */
const savePlan = Effect.fnUntraced(function* (
  transaction: Transaction,
  { id, materialId, createdAt }: Pick<CutPlan, "id" | "materialId" | "createdAt">,
  copiedLists: ReadonlyArray<JobPieces>,
  dropsUncuttable = false,
) {
  const refreshedLists = yield* refreshLists(transaction, materialId, copiedLists);
  const allPieces = listPlanPieces(refreshedLists);
  if (countPieces(allPieces) > MAX_PIECE_COUNT)
    yield* new PieceLimitError({ limit: MAX_PIECE_COUNT });
  const { material, offcuts } = yield* readRack(transaction, materialId);
  if (material.archivedAt !== null) yield* new MaterialArchived();
  const { stockSize } = material;
  const uncuttable = listUncuttablePieces(stockSize, offcuts, allPieces);
  if (uncuttable.length > 0 && !dropsUncuttable)
    yield* new UncuttablePiecesError({ pieces: uncuttable });
  const lists = removePieces(refreshedLists, uncuttable);
  const pieces = listPlanPieces(lists);
  if (pieces.length === 0) yield* new CutPlanStateError({ reason: "noPieces" });

  const [firstState] = searchPlans(createProblem(stockSize, offcuts, pieces), "default");
  const plan: CutPlan = {
    id,
    materialId,
    createdAt,
    finishedAt: null,
    isOptimised: firstState?.progress === 1,
    stockSize,
    tickedCuts: [],
    newOffcuts: [],
    layouts: firstState ? toCutLayouts(firstState.plan, offcuts) : [],
  };
  yield* transaction.save("cutPlan", [plan]);
  for (const list of lists) {
    yield* transaction.save("cutList", [
      { ...list, id: yield* newId<CutListId>(), cutPlanId: id, materialId, replacedUsages: [] },
    ]);
  }
  return plan;
});

export const createCutPlan: Service<NewCutPlan, CutPlan> = service(
  NewCutPlan,
  function* ({ materialId, lists, mergedPlanIds }, transaction) {
    for (const { jobId, pieces } of lists) {
      yield* getRecordOrFail(transaction, "job", jobId);
      if (!areAllNeeded({ materialId, pieces }, yield* readJobNeeds(transaction, jobId)))
        yield* new CutPlanDefectError({ defect: { reason: "piecesChanged" } });
    }
    const mergedLists: Array<JobPieces> = [];
    for (const cutPlanId of mergedPlanIds) {
      yield* getUnfinishedPlan(transaction, cutPlanId);
      mergedLists.push(...(yield* transaction.list("cutList", { cutPlanId, materialId })));
      yield* removePlan(transaction, cutPlanId);
    }
    const header = { id: yield* newId<CutPlanId>(), materialId, createdAt: yield* now };
    return yield* savePlan(transaction, header, [...lists, ...mergedLists]);
  },
);

/** Plans again, with today's offcuts, stock size and openings. The ticks are cleared. */
export const replanCutting: Service<ReplanInput, CutPlan> = service(
  ReplanInput,
  function* ({ id, dropsUncuttable }, transaction) {
    const plan = yield* getUnfinishedPlan(transaction, id);
    const cutLists = yield* transaction.list("cutList", { cutPlanId: id });
    yield* transaction.delete("cutList", { cutPlanId: id });
    return yield* savePlan(transaction, plan, cutLists, dropsUncuttable);
  },
);

/** Stores what a search has found. The ticks are cleared. */
export const saveLayouts: Service<LayoutsInput> = service(
  LayoutsInput,
  function* ({ id, stockSize, layouts }, transaction) {
    const stored = yield* getUnfinishedPlan(transaction, id);
    const plan = { ...stored, stockSize, layouts, isOptimised: true, tickedCuts: [] };
    yield* requireSoundPlan(transaction, plan);
    yield* transaction.save("cutPlan", [plan]);
  },
);

/** A tick is no reason to back up. */
export const tickCut: Service<TickInput> = (input) =>
  Effect.flatMap(decode(TickInput, input), ({ id, cutIndex, isTicked }) =>
    transact((transaction) =>
      Effect.flatMap(getUnfinishedPlan(transaction, id), (plan) => {
        const otherCuts = plan.tickedCuts.filter((index) => index !== cutIndex);
        const tickedCuts = isTicked ? [...otherCuts, cutIndex] : otherCuts;
        return transaction.save("cutPlan", [{ ...plan, tickedCuts }]);
      }),
    ),
  );

/** Its pieces are then needed again. A finished plan has to be undone first. */
export const deleteCutPlan: Service<CutPlanRef> = service(
  CutPlanRef,
  function* ({ id }, transaction) {
    yield* getUnfinishedPlan(transaction, id);
    yield* removePlan(transaction, id);
  },
);
