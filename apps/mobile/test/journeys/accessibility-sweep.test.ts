import { defineSweepPass } from "../lib/sweep/passes";

defineSweepPass("every screen fits 320 px in en, and passes axe in the light theme", {
  language: "en",
  runsAxe: true,
});

defineSweepPass("every screen fits 320 px in es, and passes axe in the dark theme", {
  language: "es",
  colorScheme: "dark",
  runsAxe: true,
});
