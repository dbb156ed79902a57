import {
  FIRST_DEVICE_STATE,
  firstSettings,
  type LocalDefaults,
} from "@panetally/contracts/settings/defaults";
import { Settings } from "@panetally/contracts/settings/records";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import * as Effect from "effect/Effect";

import { decode, transact, type Action } from "../action";
import { firstCategories } from "../expenses/categories";

/** Writes the first launch's records, unless settings are already stored. */
export const initializeDatabase = (locale: LocalDefaults): Action<Settings> =>
  transact(
    Effect.fnUntraced(function* (transaction) {
      const stored = yield* transaction.get("settings", SINGLETON_ID);
      if (stored !== undefined) return stored;

      const settings = yield* decode(Settings, firstSettings(locale));
      yield* transaction.save("settings", [settings]);
      yield* transaction.save("deviceState", [FIRST_DEVICE_STATE]);
      yield* transaction.save("expenseCategory", yield* firstCategories);
      return settings;
    }),
  );
