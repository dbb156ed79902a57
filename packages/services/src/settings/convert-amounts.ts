import { localDay } from "@panetally/contracts/days";
import type { Records } from "@panetally/contracts/entities";
import { DecimalsChangeError } from "@panetally/contracts/errors";
import {
  atFaceValue,
  MONEY_ENTITIES,
  type DecimalsChange,
  type MoneyEntity,
} from "@panetally/contracts/settings/face-value";
import type { Transaction } from "@panetally/persistence/repository";
import { withinLimits } from "@panetally/persistence/rows";
import * as Effect from "effect/Effect";

import type { Action } from "../action";
import { forEachPage } from "../pages";

const labelOf = (record: Records[MoneyEntity]): string => {
  if ("number" in record) return record.number;
  if ("title" in record) return record.title;
  if ("name" in record) return record.name;
  return "date" in record ? record.date : localDay(new Date(record.usedAt));
};

const convert = (
  entity: MoneyEntity,
  record: Records[MoneyEntity],
  change: DecimalsChange,
): Action<Records[MoneyEntity]> => {
  const converted = atFaceValue(entity, record, change);
  if (typeof converted !== "string" && withinLimits(entity, converted))
    return Effect.succeed(converted);
  const reason = typeof converted === "string" ? converted : "overLimit";
  return Effect.fail(new DecimalsChangeError({ reason, entity, label: labelOf(record) }));
};

/** Keeps every typed amount at its face value. */
export const convertAmounts = (transaction: Transaction, change: DecimalsChange): Action =>
  Effect.gen(function* () {
    for (const entity of MONEY_ENTITIES) {
      yield* forEachPage(transaction, entity, (page) =>
        Effect.flatMap(
          Effect.forEach(page, (record) => convert(entity, record, change)),
          (converted) => transaction.save(entity, converted),
        ),
      );
    }
  });
