import { LANGUAGES } from "@panetally/contracts/languages";

import { defineSweepPass } from "../lib/sweep/passes";

// English and Spanish are in `accessibility-sweep.test.ts`.
for (const language of LANGUAGES.filter((each) => each !== "en" && each !== "es")) {
  defineSweepPass(`every screen fits 320 px in ${language}`, { language });
}
