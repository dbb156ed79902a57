import type { RowProblem } from "./row-problems";

export type PlannedRow<Input> = { readonly number: number; readonly input: Input };

export type FailedRow = {
  readonly number: number;
  readonly name: string;
  readonly problem: RowProblem;
};

export type SortedRows<Input> = {
  readonly added: ReadonlyArray<PlannedRow<Input>>;
  /** Stored already, or earlier in the file. */
  readonly duplicates: ReadonlyArray<PlannedRow<Input>>;
  readonly failed: ReadonlyArray<FailedRow>;
};
