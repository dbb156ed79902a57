import axe from "axe-core";

import type { App } from "../lib/app";
import { setTextSize } from "../lib/emulation";
import { journey } from "../lib/journey";
import { LOCALES } from "../lib/locales";
import { SMALL_PHONE, sweep } from "../lib/sweep/every-screen";
import { layoutFaults } from "../lib/sweep/layout-faults";

async function findAxeFaults(app: App) {
  const violations = await app.page.evaluate<axe.Result[]>(
    "axe.run({ resultTypes: ['violations'] }).then((results) => results.violations)",
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id} ${nodes[0]!.failureSummary} ${nodes[0]!.html.slice(0, 200)}`);
}

async function findLargeTextFaults(app: App) {
  const size = await app.page.evaluate(() => getComputedStyle(document.documentElement).fontSize);
  if (size !== "32px") return [`Text is ${size}`];
  return app.page.evaluate(layoutFaults, { enlarged: true });
}

for (const colorScheme of ["light", "dark"] as const) {
  journey(
    `axe finds nothing serious in the ${colorScheme} theme`,
    { ...SMALL_PHONE, colorScheme },
    async ({ app }) => {
      await app.context.addInitScript(axe.source);
      await sweep(app, {
        language: "en",
        screenshotDirectory: colorScheme,
        findFaults: () => findAxeFaults(app),
      });
    },
  );
}

for (const language of ["en", "fr"] as const) {
  journey(
    `every screen holds at 200% text size in ${language}`,
    { ...SMALL_PHONE, locale: LOCALES[language] },
    async ({ app }) => {
      await setTextSize(app, 200);
      await sweep(app, {
        language,
        screenshotDirectory: `large-${language}`,
        findFaults: () => findLargeTextFaults(app),
      });
    },
  );
}
