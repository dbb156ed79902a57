import { expect, test } from "vitest";

import { deviceLanguage, deviceRegion } from "../src/device-locale";

const locale = (languageTag: string, regionCode: string | null = null) => ({
  languageTag,
  languageCode: languageTag.split("-")[0]!,
  regionCode,
});

test.each([
  [["de-CH", "fr-CH", "en-GB"], "fr"],
  [["in-ID"], "id"],
  [["zh-Hant-TW"], "zh"],
  [["th-TH"], "en"],
  [[], "en"],
])("a device set to %j starts in %s", (tags, language) => {
  expect(deviceLanguage(tags.map((tag) => locale(tag)))).toBe(language);
});

test("the region is the first well-formed one", () => {
  expect(deviceRegion([locale("en"), locale("zh-Hans", "Hans"), locale("es-419", "419")])).toBe(
    "419",
  );
  expect(deviceRegion([locale("en")])).toBeNull();
});
