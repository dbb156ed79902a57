import type { Invoice, Quote } from "../billing/records";
import { totalsOf } from "../billing/totals";
import type { Records } from "../entities";
import type { Money } from "../numbers";
import type { CurrencyDecimals } from "./records";

export type DecimalsChange = { readonly from: CurrencyDecimals; readonly to: CurrencyDecimals };

export const MONEY_ENTITIES = [
  "invoice",
  "quote",
  "job",
  "material",
  "materialUsage",
  "expense",
] as const;
export type MoneyEntity = (typeof MONEY_ENTITIES)[number];

type Convert = (amount: Money) => Money;

const mapPrices = <Document extends Quote | Invoice>(
  document: Document,
  convert: Convert,
): Document => ({
  ...document,
  discountValue:
    document.discountType === "fixed" ? convert(document.discountValue) : document.discountValue,
  lines: document.lines.map((line) => ({ ...line, unitPrice: convert(line.unitPrice) })),
});

const MAP_AMOUNTS: {
  readonly [Kind in MoneyEntity]: (record: Records[Kind], convert: Convert) => Records[Kind];
} = {
  invoice: mapPrices,
  quote: mapPrices,
  job: (job, convert) => ({
    ...job,
    estimatedCost: convert(job.estimatedCost),
    actualCost: job.actualCost === null ? null : convert(job.actualCost),
  }),
  material: (material, convert) => ({ ...material, unitCost: convert(material.unitCost) }),
  materialUsage: (usage, convert) => ({ ...usage, unitCostAtUse: convert(usage.unitCostAtUse) }),
  expense: (expense, convert) => ({ ...expense, amount: convert(expense.amount) }),
};

/** The total that a client has seen, or zero for any other record. */
const issuedTotal = (record: Records[MoneyEntity]): Money =>
  "lines" in record && record.status !== "draft" ? totalsOf(record).total : 0;

/** The record with each typed amount at the same face value in the new decimals, or why it can't be. */
export const atFaceValue = <Kind extends MoneyEntity>(
  entity: Kind,
  record: Records[Kind],
  { from, to }: DecimalsChange,
): Records[Kind] | "digitsLost" | "totalChanges" => {
  const [oldUnit, newUnit] = [BigInt(10 ** from), BigInt(10 ** to)];
  let digitsLost = false;
  const converted = MAP_AMOUNTS[entity](record, (amount) => {
    const scaled = BigInt(amount) * newUnit;
    if (scaled % oldUnit !== 0n) digitsLost = true;
    return Number(scaled / oldUnit);
  });
  if (digitsLost) return "digitsLost";
  const sameTotal =
    BigInt(issuedTotal(record)) * newUnit === BigInt(issuedTotal(converted)) * oldUnit;
  return sameTotal ? converted : "totalChanges";
};
