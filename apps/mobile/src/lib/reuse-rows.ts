type Row = { readonly id: string };

const isShallowEqual = (left: Row, right: Row): boolean =>
  Object.entries(left).every(([key, value]) => value === right[key as keyof Row]);

/** Substitutes the previous object for each unchanged row, so that a list does not re-render it. */
export function reuseUnchangedRows<Item extends Row>(
  previousRows: ReadonlyArray<Item>,
  rows: ReadonlyArray<Item>,
): ReadonlyArray<Item> {
  const previousById = new Map(previousRows.map((row) => [row.id, row]));
  const mergedRows = rows.map((row) => {
    const previous = previousById.get(row.id);
    return previous !== undefined && isShallowEqual(row, previous) ? previous : row;
  });
  const isUnchanged =
    mergedRows.length === previousRows.length &&
    mergedRows.every((row, index) => row === previousRows[index]);
  return isUnchanged ? previousRows : mergedRows;
}
