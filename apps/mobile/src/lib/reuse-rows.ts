type Row = { readonly id: string };

const isShallowEqual = (left: Row, right: Row): boolean =>
  Object.entries(left).every(([key, value]) => value === right[key as keyof Row]);

/**
 * Substitutes the previous object for each unchanged row, so that a list does not re-render it. The
 * array is always new, because FlashList calls `onEndReached` only once for the same `data`.
 */
export function reuseUnchangedRows<Item extends Row>(
  previousRows: ReadonlyArray<Item>,
  rows: ReadonlyArray<Item>,
): ReadonlyArray<Item> {
  const previousById = new Map(previousRows.map((row) => [row.id, row]));
  return rows.map((row) => {
    const previous = previousById.get(row.id);
    return previous !== undefined && isShallowEqual(row, previous) ? previous : row;
  });
}
