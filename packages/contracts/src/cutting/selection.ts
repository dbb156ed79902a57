import type { CutPlanId, JobId } from "../ids";
import type { JobNeeds } from "../openings/needs";
import type { Sizes } from "../stock/records";
import type { CutMaterial } from "../stock/whole-stock";
import type { NewCutPlan } from "./inputs";
import { createTypedPieces, listCuttableOpenings, listCuttablePieces } from "./pieces";
import { listPlanPieces, removePieces } from "./plans";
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
  /** The openings without a recipe of other open jobs, where no order or plan holds them. */
  readonly otherOpenings: ReadonlyArray<JobPieces>;
  /** The material's plans of which nothing is cut yet. */
  readonly mergeablePlans: ReadonlyArray<{
    readonly id: CutPlanId;
    readonly cutLists: ReadonlyArray<JobCutList>;
  }>;
};

/** Pieces that go into a new plan together, or not at all. */
export type PieceGroup = {
  /** From the id of its job, opening or plan. */
  readonly id: string;
  readonly kind: "ownJob" | "opening" | "otherJob" | "otherOpenings" | "plan";
  readonly lists: ReadonlyArray<JobPieces>;
  readonly isDefault: boolean;
};

type Job = { readonly id: JobId; readonly title: string };

/** What the user asked to plan: the recipes' pieces of a material, the openings without a recipe, or sizes to type. */
export type PlanSubject = "recipes" | "openings" | "typed";

export function listPieceGroups(
  job: Job,
  material: CutMaterial,
  choices: PlanChoices,
  subject: PlanSubject,
): ReadonlyArray<PieceGroup> {
  const createLists = (pieces: ReadonlyArray<CutPiece>) => [
    { jobId: job.id, jobTitle: job.title, clientName: "", pieces },
  ];
  const ownPieces = listCuttablePieces(choices.needs, material.id);
  const isSheet = material.stockSize.sides.length === 2;
  const openings = isSheet ? listCuttableOpenings(choices.needs) : [];
  const groups: ReadonlyArray<PieceGroup> = [
    { id: job.id, kind: "ownJob", lists: createLists(ownPieces), isDefault: subject === "recipes" },
    ...openings.map((piece): PieceGroup => ({
      id: piece.opening?.id ?? "",
      kind: "opening",
      lists: createLists([piece]),
      isDefault: subject === "openings",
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
    ...(isSheet ? choices.otherOpenings : []).map((list): PieceGroup => ({
      id: `${list.jobId} openings`,
      kind: "otherOpenings",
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
  const jobLists = [...new Set(newLists.map((list) => list.jobId))].map((id) => ({
    jobId: id,
    pieces: listPlanPieces(newLists.filter((list) => list.jobId === id)),
  }));
  const lists = removePieces(jobLists, uncuttablePieces);
  return {
    input: { materialId, lists, mergedPlanIds: merged.map(({ id }) => id as CutPlanId) },
    pieceCount: countPieces(listPlanPieces([...lists, ...merged.flatMap((group) => group.lists)])),
    uncuttablePieces,
  };
}
