import { SEEDED_CATEGORIES } from "@panetally/contracts/expenses/records";
import type { ExpenseCategoryId } from "@panetally/contracts/ids";
import {
  FIRST_DEVICE_STATE,
  firstSettings,
  type DeviceLocale,
} from "@panetally/contracts/settings/defaults";
import { ONLY, Settings } from "@panetally/contracts/settings/records";
import * as Effect from "effect/Effect";

import { decode, transact, type Action } from "../action";
import { newId } from "../environment";

/** Runs at every start, and writes only at the first. */
export const prepareBooks = (locale: DeviceLocale): Action<Settings> =>
  transact(
    Effect.fnUntraced(function* (transaction) {
      const stored = yield* transaction.get("settings", ONLY);
      if (stored !== undefined) return stored;

      const settings = yield* decode(Settings, firstSettings(locale));
      const categories = yield* Effect.forEach(SEEDED_CATEGORIES, (name) =>
        Effect.map(newId<ExpenseCategoryId>(), (id) => ({ id, name })),
      );
      yield* transaction.save("settings", [settings]);
      yield* transaction.save("deviceState", [FIRST_DEVICE_STATE]);
      yield* transaction.save("expenseCategory", categories);
      return settings;
    }),
  );
