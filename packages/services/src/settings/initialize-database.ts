import {
  FIRST_DEVICE_STATE,
  getDefaultMeasure,
  type LocalDefaults,
} from "@panetally/contracts/settings/defaults";
import { Settings } from "@panetally/contracts/settings/records";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import * as Effect from "effect/Effect";

import { decode, transact, type Action } from "../action";
import { firstCategories } from "../expenses/categories";
import { createCountrySettings } from "./country-defaults";

/** Writes the first launch's records, unless settings are already stored. */
export const initializeDatabase = (locale: LocalDefaults): Action<Settings> =>
  transact(
    Effect.fnUntraced(function* (transaction) {
      const stored = yield* transaction.get("settings", SINGLETON_ID);
      if (stored !== undefined) return stored;

      const settings = yield* decode(Settings, createCountrySettings(locale));
      yield* transaction.save("settings", [settings]);
      yield* transaction.save("deviceState", [
        { ...FIRST_DEVICE_STATE, lastMeasure: getDefaultMeasure(settings) },
      ]);
      yield* transaction.save("expenseCategory", yield* firstCategories);
      return settings;
    }),
  );
