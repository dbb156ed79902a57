import { LANGUAGES } from "@panetally/contracts/languages";

import { journey } from "../lib/journey";
import { LOCALES } from "../lib/locales";
import { SMALL_PHONE, sweep } from "../lib/sweep/every-screen";
import { layoutFaults } from "../lib/sweep/layout-faults";

for (const language of LANGUAGES) {
  journey(
    `every screen fits 320 px in ${language}`,
    { ...SMALL_PHONE, locale: LOCALES[language] },
    ({ app }) =>
      sweep(app, {
        language,
        screenshotDirectory: language,
        findFaults: () => app.page.evaluate(layoutFaults, { enlarged: false }),
      }),
  );
}
