import { calculateTotals } from "../billing/totals";
import { ENTITY_DEFINITIONS, type Entity, type Records } from "../entities";
import type { FieldType } from "../field-types";
import type { Money } from "../numbers";
import { createRecordMapper } from "../record-mapper";
import type { CurrencyDecimals } from "./records";

export type DecimalsChange = { readonly from: CurrencyDecimals; readonly to: CurrencyDecimals };

const canHoldMoney = (type: FieldType): boolean =>
  (type.kind === "variant" ? Object.values(type.cases) : [type]).some(
    ({ kind }) => kind === "money",
  );

export const hasMoneyFields = (entity: Entity): boolean =>
  ENTITY_DEFINITIONS[entity].leafFields.some(({ type }) => canHoldMoney(type));

/** The total and the tax that a client has seen. Empty for any other record. */
function listIssuedFigures(record: Records[Entity]): ReadonlyArray<Money> {
  const document = "content" in record ? record.content : record;
  if (!("lines" in document) || document.status === "draft") return [];
  const { total, tax } = calculateTotals(document);
  return [total, tax];
}

type AmountConverter<Kind extends Entity> = (
  record: Records[Kind],
) => Records[Kind] | "digitsLost" | "totalChanges";

/** The converter keeps each money field at its face value in the new decimals, or says why it cannot. */
export function createAmountConverter<Kind extends Entity>(
  entity: Kind,
  { from, to }: DecimalsChange,
): AmountConverter<Kind> {
  const [oldUnit, newUnit] = [BigInt(10 ** from), BigInt(10 ** to)];
  let areDigitsLost = false;
  const convertAmount = (amount: unknown) => {
    const scaled = BigInt(Number(amount)) * newUnit;
    if (scaled % oldUnit !== 0n) areDigitsLost = true;
    return Number(scaled / oldUnit);
  };
  const convertFields = createRecordMapper(ENTITY_DEFINITIONS[entity].fields, ({ kind }) =>
    kind === "money" ? convertAmount : undefined,
  );

  return (record) => {
    areDigitsLost = false;
    const converted = convertFields(record) as Records[Kind];
    if (areDigitsLost) return "digitsLost";
    const convertedFigures = listIssuedFigures(converted);
    const isTotalUnchanged = listIssuedFigures(record).every(
      (figure, index) =>
        BigInt(figure) * newUnit === BigInt(convertedFigures[index] ?? 0) * oldUnit,
    );
    return isTotalUnchanged ? converted : "totalChanges";
  };
}
