import { readFileSync } from "node:fs";
import { resolve } from "node:path";

import { listUncuttableDemands } from "@panetally/optimiser/fit";
import { MAX_PIECE_COUNT } from "@panetally/optimiser/limits";
import { findBestPlan } from "@panetally/optimiser/search";

import { type Instance, parseInstances } from "./instances";

function findRefusal({ problem }: Instance): string | null {
  const pieceCount = problem.demands.reduce((sum, { count }) => sum + count, 0);
  if (pieceCount > MAX_PIECE_COUNT)
    return `${pieceCount} pieces exceed the limit of ${MAX_PIECE_COUNT}`;
  const paths = listUncuttableDemands(problem).map((index) => `pieces[${index}]`);
  return paths.length > 0 ? `${paths.join(", ")} cannot be cut from the trimmed stock` : null;
}

function printPlan({ name, problem, scale }: Instance): void {
  const startMs = performance.now();
  const plan = findBestPlan(problem, "default");
  const ms = Math.round(performance.now() - startMs);
  const layouts = plan.layouts.flatMap(({ placements, count }) => {
    const pieces = placements.map(({ x, y, width, height }) =>
      (problem.shape === "bar" ? [x, width] : [x, y, width, height]).map(
        (length) => length / scale,
      ),
    );
    return Array.from({ length: count }, () => pieces);
  });
  console.log(JSON.stringify({ name, ms, layouts }));
}

function readInstances(path: string): Array<Instance> {
  try {
    // npm runs a script in the project's root, and passes the caller's directory as INIT_CWD.
    return parseInstances(readFileSync(resolve(process.env.INIT_CWD ?? "", path), "utf8"));
  } catch (error) {
    console.error(`Cannot read ${path}: ${error instanceof Error ? error.message : error}`);
    process.exit(1);
  }
}

const [path, ...extraArguments] = process.argv.slice(2);
if (path === undefined || extraArguments.length > 0) {
  console.error("Usage: npm run cut-plan -- FILE\nThe format is in docs/optimiser.md.");
  process.exit(1);
}

for (const instance of readInstances(path)) {
  const refusal = findRefusal(instance);
  if (refusal === null) printPlan(instance);
  else {
    console.error(`Cannot plan ${instance.name}: ${refusal}`);
    process.exitCode = 1;
  }
}
