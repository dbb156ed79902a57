import { ENTITY_DEFINITIONS, type Entity, type Records } from "./entities";
import { getLeafValues, type FieldType } from "./field-types";
import { MAX_MONEY, MAX_QUANTITY } from "./numbers";

const MAX_MAGNITUDES: Partial<Record<FieldType["kind"], number>> = {
  money: MAX_MONEY,
  variant: MAX_MONEY,
  quantity: MAX_QUANTITY,
};

/** For a record that a service has calculated, and that no schema has validated since. */
export function isStorable<Kind extends Entity>(entity: Kind, record: Records[Kind]): boolean {
  const { leafFields, isWithinLimits } = ENTITY_DEFINITIONS[entity];
  const areFieldsInRange = leafFields.every(({ path, type }) => {
    const max = MAX_MAGNITUDES[type.kind];
    return (
      max === undefined ||
      getLeafValues(record, path).every((value) => Math.abs(Number(value)) <= max)
    );
  });
  return areFieldsInRange && (isWithinLimits?.(record) ?? true);
}
