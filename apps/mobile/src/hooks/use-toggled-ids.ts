import { useState } from "react";

/** The ids of the rows that are switched on, and the function that switches one. */
export function useToggledIds<Id extends string>(
  initialIds: ReadonlyArray<Id> = [],
): readonly [ReadonlyArray<Id>, (id: Id) => void] {
  const [ids, setIds] = useState(initialIds);
  const toggleId = (id: Id): void =>
    setIds((current) =>
      current.includes(id) ? current.filter((other) => other !== id) : [...current, id],
    );
  return [ids, toggleId];
}
