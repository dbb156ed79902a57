// Few round trips, yet far below the 32,766 values that a statement takes.
const ROWS_PER_STATEMENT = 250;

export const batchesOf = <Row>(rows: ReadonlyArray<Row>): ReadonlyArray<Array<Row>> =>
  Array.from({ length: Math.ceil(rows.length / ROWS_PER_STATEMENT) }, (_, batch) =>
    rows.slice(batch * ROWS_PER_STATEMENT, (batch + 1) * ROWS_PER_STATEMENT),
  );
