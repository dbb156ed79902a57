import type { Language } from "@panetally/contracts/languages";
import axe from "axe-core";

import type { App } from "../app";
import { NOTCH, setInsets, setTextSize } from "../emulation";
import { journey } from "../journey";
import { LOCALES } from "../locales";
import { sweep } from "./every-screen";
import { TODAY } from "./large-books";
import { layoutFaults } from "./layout-faults";
import { findSafeAreaFaults } from "./safe-area-faults";

const SMALL_PHONE = {
  viewport: { width: 320, height: 720 },
  clock: `${TODAY}T12:00:00Z`,
  reducedMotion: "reduce",
  timeout: 15 * 60_000,
  concurrent: true,
} as const;

type Pass = {
  readonly language: Language;
  readonly colorScheme?: "light" | "dark";
  readonly hasLargeText?: boolean;
  readonly runsAxe?: boolean;
};

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** Runs in the page. */
async function runAxeOnTopLayer() {
  const layer = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document;
  const { violations } = await window.axe.run(layer, { resultTypes: ["violations"] });
  return violations;
}

async function findAxeFaults(app: App) {
  const violations = await app.page.evaluate(runAxeOnTopLayer);
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id} ${nodes[0]!.failureSummary} ${nodes[0]!.html.slice(0, 200)}`);
}

async function findFaults(app: App, { hasLargeText = false, runsAxe = false }: Pass) {
  const faults = await Promise.all([
    app.page.evaluate(layoutFaults, { enlarged: hasLargeText }),
    app.page.evaluate(findSafeAreaFaults, NOTCH),
    runsAxe ? findAxeFaults(app) : [],
  ]);
  return faults.flat();
}

/** Declares a journey that walks through every screen, 320 px wide and under a notch. */
export function defineSweepPass(name: string, pass: Pass) {
  const { language, colorScheme, hasLargeText, runsAxe } = pass;
  journey(name, { ...SMALL_PHONE, colorScheme, locale: LOCALES[language] }, async ({ app }) => {
    if (hasLargeText) await setTextSize(app, 200);
    // A later DevTools session would reset the insets.
    await setInsets(app, NOTCH);
    if (runsAxe) await app.context.addInitScript(axe.source);
    await sweep(app, {
      language,
      screenshotDirectory: hasLargeText ? `large-${language}` : language,
      findFaults: () => findFaults(app, pass),
    });
  });
}
