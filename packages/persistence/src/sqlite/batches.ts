import { chunksOf } from "effect/Array";

// Few round trips, yet far below the 32,766 values that a statement takes.
const ROWS_PER_STATEMENT = 250;

export const batchesOf = <Row>(rows: ReadonlyArray<Row>): ReadonlyArray<Array<Row>> =>
  chunksOf(rows, ROWS_PER_STATEMENT);
