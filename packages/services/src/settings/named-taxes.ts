import { InvalidInput } from "@panetally/contracts/errors";
import { NamedTaxInput, NamedTaxRef } from "@panetally/contracts/settings/inputs";
import type { Settings } from "@panetally/contracts/settings/records";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import { isSameTax, MAX_NAMED_TAXES, sumTaxPercents } from "@panetally/contracts/tax/rates";
import { Tax } from "@panetally/contracts/tax/records";
import { check } from "@panetally/contracts/validation";

import { failValidation, getRecordOrFail, service, type Service } from "../action";

export const saveNamedTax: Service<NamedTaxInput> = service(
  NamedTaxInput,
  function* ({ index, parts, isDefault }, transaction) {
    const settings = yield* getRecordOrFail(transaction, "settings", SINGLETON_ID);
    const result = check(Tax, parts);
    if (!result.ok) {
      const path = `parts.${parts.length - 1}.percent`;
      return yield* new InvalidInput({
        validationIssues: result.validationIssues.map((issue) => ({ ...issue, path })),
      });
    }
    if (settings.taxes.some((tax, taxIndex) => taxIndex !== index && isSameTax(tax, parts))) {
      return yield* failValidation({ path: "parts.0.name", code: "taken" });
    }
    const replaced = index === null ? null : (settings.taxes[index] ?? null);
    const taxes =
      replaced === null
        ? [...settings.taxes, parts]
        : settings.taxes.map((tax) => (tax === replaced ? parts : tax));
    if (taxes.length > MAX_NAMED_TAXES)
      return yield* failValidation({
        path: "parts.0.name",
        code: "tooMany",
        limit: MAX_NAMED_TAXES,
      });

    const defaults = isDefault
      ? { defaultTaxParts: parts, defaultTaxPercent: sumTaxPercents(parts) }
      : unsetDefault(settings, replaced);
    yield* transaction.save("settings", [{ ...settings, ...defaults, taxes }]);
  },
);

/** Documents keep their own copies of the tax. */
export const deleteNamedTax: Service<NamedTaxRef> = service(
  NamedTaxRef,
  function* ({ index }, transaction) {
    const settings = yield* getRecordOrFail(transaction, "settings", SINGLETON_ID);
    const taxes = settings.taxes.filter((_, taxIndex) => taxIndex !== index);
    yield* transaction.save("settings", [
      { ...settings, ...unsetDefault(settings, settings.taxes[index] ?? null), taxes },
    ]);
  },
);

/** The changes to `settings` after which `tax` is not the default. */
function unsetDefault(settings: Settings, tax: Tax | null): Partial<Settings> {
  return isSameTax(settings.defaultTaxParts, tax)
    ? { defaultTaxParts: null, defaultTaxPercent: 0 }
    : {};
}
