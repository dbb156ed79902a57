import type { CutPlanId, JobId } from "../ids";
import type { JobNeeds } from "../openings/needs";
import type { Sizes } from "../stock/records";
import type { CutMaterial } from "../stock/whole-stock";
import type { NewCutPlan } from "./inputs";
import { createTypedPieces, listCuttableOpenings, listCuttablePieces } from "./pieces";
import { listPlanPieces } from "./plans";
import { countPieces, listUncuttablePieces } from "./problem";
import type { CutList, CutPiece, Offcut } from "./records";

export type JobCutList = CutList & { readonly jobTitle: string; readonly clientName: string };

type JobPieces = Pick<JobCutList, "jobId" | "jobTitle" | "clientName" | "pieces">;

/** What a new plan for one job and one material can take in. */
export type PlanChoices = {
  readonly offcuts: ReadonlyArray<Offcut>;
  readonly needs: JobNeeds | null;
  /** Open jobs that need pieces of the material which no plan holds. */
  readonly otherJobs: ReadonlyArray<JobPieces>;
  /** The material's plans of which nothing is cut yet. */
  readonly mergeablePlans: ReadonlyArray<{
    readonly id: CutPlanId;
    readonly cutLists: ReadonlyArray<JobCutList>;
  }>;
};

/** Pieces that go into a new plan together, or not at all. */
export type PieceGroup = {
  /** The id of its job, opening or plan. */
  readonly id: string;
  readonly kind: "ownJob" | "opening" | "otherJob" | "plan";
  readonly lists: ReadonlyArray<JobPieces>;
  readonly isDefault: boolean;
};

type Job = { readonly id: JobId; readonly title: string };

export function listPieceGroups(
  job: Job,
  material: CutMaterial,
  choices: PlanChoices,
): ReadonlyArray<PieceGroup> {
  const createLists = (pieces: ReadonlyArray<CutPiece>) => [
    { jobId: job.id, jobTitle: job.title, clientName: "", pieces },
  ];
  const ownPieces = listCuttablePieces(choices.needs, material.id);
  const openings = material.stockSize.sides.length === 2 ? listCuttableOpenings(choices.needs) : [];
  const groups: ReadonlyArray<PieceGroup> = [
    { id: job.id, kind: "ownJob", lists: createLists(ownPieces), isDefault: true },
    ...openings.map((piece): PieceGroup => ({
      id: piece.opening?.id ?? "",
      kind: "opening",
      lists: createLists([piece]),
      isDefault: ownPieces.length === 0,
    })),
    ...choices.mergeablePlans.map(({ id, cutLists }): PieceGroup => ({
      id,
      kind: "plan",
      lists: cutLists,
      isDefault: cutLists.some(({ jobId }) => jobId === job.id),
    })),
    ...choices.otherJobs.map((list): PieceGroup => ({
      id: list.jobId,
      kind: "otherJob",
      lists: [list],
      isDefault: false,
    })),
  ];
  return groups.filter(({ lists }) => listPlanPieces(lists).length > 0);
}

export type Selection = {
  /** Without `uncuttablePieces`. */
  readonly input: NewCutPlan;
  readonly pieceCount: number;
  readonly uncuttablePieces: ReadonlyArray<CutPiece>;
};

export type SelectionSources = {
  readonly jobId: JobId;
  readonly material: CutMaterial;
  readonly offcuts: ReadonlyArray<Offcut>;
  readonly includedGroups: ReadonlyArray<PieceGroup>;
  /** A typed size that equals one of the job's pieces here is that piece. */
  readonly excludedGroups: ReadonlyArray<PieceGroup>;
  readonly typedSizes: Sizes | null;
};

export function createSelection({
  jobId,
  material,
  offcuts,
  includedGroups,
  excludedGroups,
  typedSizes,
}: SelectionSources): Selection {
  const { id: materialId, stockSize } = material;
  const neededPieces = excludedGroups
    .filter(({ kind }) => kind === "ownJob" || kind === "opening")
    .flatMap(({ lists }) => listPlanPieces(lists));
  const typedPieces =
    typedSizes === null ? [] : createTypedPieces(typedSizes, neededPieces, stockSize);
  const merged = includedGroups.filter(({ kind }) => kind === "plan");
  const newLists = [
    ...includedGroups.filter(({ kind }) => kind !== "plan").flatMap(({ lists }) => lists),
    { jobId, pieces: typedPieces },
  ];
  const uncuttablePieces = listUncuttablePieces(stockSize, offcuts, listPlanPieces(newLists));
  const uncuttable = new Set(uncuttablePieces);
  const lists = [...new Set(newLists.map((list) => list.jobId))].map((id) => ({
    jobId: id,
    pieces: listPlanPieces(newLists.filter((list) => list.jobId === id)).filter(
      (piece) => !uncuttable.has(piece),
    ),
  }));
  return {
    input: { materialId, lists, mergedPlanIds: merged.map(({ id }) => id as CutPlanId) },
    pieceCount: countPieces(listPlanPieces([...lists, ...merged.flatMap((group) => group.lists)])),
    uncuttablePieces,
  };
}
