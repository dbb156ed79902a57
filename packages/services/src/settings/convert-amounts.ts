import { calculateNetTotals } from "@panetally/contracts/billing/totals";
import { ENTITIES, type Entity, type Records } from "@panetally/contracts/entities";
import { DecimalsChangeError } from "@panetally/contracts/errors";
import type { Money } from "@panetally/contracts/numbers";
import { assignPaymentGroups } from "@panetally/contracts/payments/ledger";
import { getRecordLabel } from "@panetally/contracts/record-label";
import { isStorable } from "@panetally/contracts/record-limits";
import {
  createAmountConverter,
  hasMoneyFields,
  type DecimalsChange,
} from "@panetally/contracts/settings/face-value";
import type { Transaction } from "@panetally/persistence/repository";
import { groupBy } from "effect/Array";
import * as Effect from "effect/Effect";

import type { Action } from "../action";
import { forEachPage } from "../pages";

type Preparers = {
  readonly [Kind in Entity]?: (record: Records[Kind], change: DecimalsChange) => Records[Kind];
};

function roundAmount(amount: Money, { from, to }: DecimalsChange): Money {
  const step = 10 ** Math.max(0, from - to);
  return Math.round(amount / step) * step;
}

const roundUnitCost = <Costed extends { readonly unitCost: Money | null }>(
  record: Costed,
  change: DecimalsChange,
): Costed => ({ ...record, unitCost: record.unitCost && roundAmount(record.unitCost, change) });

/** The user cannot edit these amounts, so their decimals must not block the change. */
const PREPARERS: Preparers = {
  payment: (payment) => ({ ...payment, groups: [] }),
  stockAdjustment: roundUnitCost,
  cutList: (cutList, change) => ({
    ...cutList,
    replacedUsages: cutList.replacedUsages.map((usage) => ({
      ...usage,
      unitCostAtUse: roundAmount(usage.unitCostAtUse, change),
    })),
  }),
  order: (order, change) => ({
    ...order,
    glass: order.glass.map((item) => roundUnitCost(item, change)),
    stock: order.stock.map((item) => roundUnitCost(item, change)),
  }),
  delivery: (delivery, change) => ({
    ...delivery,
    stock: delivery.stock.map((item) => ({
      ...item,
      previousUnitCost: roundAmount(item.previousUnitCost, change),
    })),
  }),
};

function convertEntity<Kind extends Entity>(
  transaction: Transaction,
  entity: Kind,
  change: DecimalsChange,
): Action {
  const convertFields = createAmountConverter(entity, change);
  const convertRecord = (record: Records[Kind]) => {
    const converted = convertFields(PREPARERS[entity]?.(record, change) ?? record);
    if (typeof converted !== "string" && isStorable(entity, converted))
      return Effect.succeed(converted);
    const reason = typeof converted === "string" ? converted : "overLimit";
    return Effect.fail(
      new DecimalsChangeError({
        reason,
        entity,
        label: getRecordLabel(entity, record) ?? record.id,
      }),
    );
  };
  return forEachPage(transaction, entity, (page) =>
    Effect.flatMap(Effect.forEach(page, convertRecord), (converted) =>
      transaction.save(entity, converted),
    ),
  );
}

/** A payment's taxes are shares that are rounded to the minor unit, so they are calculated again instead of converted. */
const recalculatePaymentGroups = Effect.fnUntraced(function* (transaction: Transaction) {
  const paymentsByInvoice = groupBy(
    yield* transaction.list("payment", {}),
    ({ invoiceId }): string => invoiceId,
  );
  yield* forEachPage(transaction, "invoice", (invoices) =>
    transaction.save(
      "payment",
      invoices.flatMap((invoice) =>
        assignPaymentGroups(
          calculateNetTotals(invoice),
          invoice.creditedGroups,
          paymentsByInvoice[invoice.id] ?? [],
        ),
      ),
    ),
  );
});

/** Keeps every field of the kind `money` at its face value. */
export const convertAmounts = (transaction: Transaction, change: DecimalsChange): Action =>
  Effect.gen(function* () {
    // In reverse, so that a refusal names a document before any other record.
    for (const entity of ENTITIES.filter(hasMoneyFields).reverse())
      yield* convertEntity(transaction, entity, change);
    yield* recalculatePaymentGroups(transaction);
  });
