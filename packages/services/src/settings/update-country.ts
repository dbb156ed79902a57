import { getDefaultMeasure } from "@panetally/contracts/settings/defaults";
import { CountryInput, UnitSystemInput } from "@panetally/contracts/settings/inputs";
import type { Settings } from "@panetally/contracts/settings/records";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";

import { getRecordOrFail, service, type Service } from "../action";
import { rememberMeasure } from "../stock/remember-measure";
import { applyCountry } from "./country-defaults";
import { amendSettings } from "./update-settings";

export const confirmCountry: Service<CountryInput, Settings> = service(
  CountryInput,
  function* (input, transaction) {
    const stored = yield* getRecordOrFail(transaction, "settings", SINGLETON_ID);
    const settings = yield* amendSettings(transaction, applyCountry(stored, input));
    if (settings.unitSystem !== stored.unitSystem)
      yield* rememberMeasure(getDefaultMeasure(settings));
    return settings;
  },
);

export const updateUnitSystem: Service<UnitSystemInput> = service(
  UnitSystemInput,
  function* (input, transaction) {
    yield* rememberMeasure(getDefaultMeasure(yield* amendSettings(transaction, input)));
  },
);
