import { ENTITIES, type Entity, type Records } from "@panetally/contracts/entities";
import { DecimalsChangeError } from "@panetally/contracts/errors";
import { getRecordLabel } from "@panetally/contracts/record-label";
import { isStorable } from "@panetally/contracts/record-limits";
import {
  createAmountConverter,
  hasMoneyFields,
  type DecimalsChange,
} from "@panetally/contracts/settings/face-value";
import type { Transaction } from "@panetally/persistence/repository";
import * as Effect from "effect/Effect";

import type { Action } from "../action";
import { forEachPage } from "../pages";

function convertEntity(transaction: Transaction, entity: Entity, change: DecimalsChange): Action {
  const convertFields = createAmountConverter(entity, change);
  const convertRecord = (record: Records[Entity]) => {
    const converted = convertFields(record);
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

/** Keeps every field of the kind `money` at its face value. */
export const convertAmounts = (transaction: Transaction, change: DecimalsChange): Action =>
  // In reverse, so that a refusal names a document before any other record.
  Effect.forEach(
    ENTITIES.filter(hasMoneyFields).reverse(),
    (entity) => convertEntity(transaction, entity, change),
    { discard: true },
  );
