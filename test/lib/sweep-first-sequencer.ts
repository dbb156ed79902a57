import { BaseSequencer, type TestSpecification } from "vitest/node";

const isSweep = ({ moduleId }: TestSpecification) => moduleId.endsWith("-sweep.test.ts");

/** Without earlier timings Vitest starts the largest files first. The sweeps are the smallest, and take longest. */
export class SweepFirstSequencer extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const sortedFiles = await super.sort(files);
    return [...sortedFiles.filter(isSweep), ...sortedFiles.filter((file) => !isSweep(file))];
  }
}
