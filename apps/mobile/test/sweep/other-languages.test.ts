import { LANGUAGES } from "@panetally/contracts/languages";

import { defineSweepPass } from "../lib/sweep/passes";

const LANGUAGES_IN_JOURNEYS = new Set(["en", "es"]);

for (const language of LANGUAGES.filter((code) => !LANGUAGES_IN_JOURNEYS.has(code))) {
  defineSweepPass(`every screen fits 320 px in ${language}`, { language });
}

defineSweepPass("every screen holds at 200% text size in en, in the dark theme", {
  language: "en",
  colorScheme: "dark",
  hasLargeText: true,
});
