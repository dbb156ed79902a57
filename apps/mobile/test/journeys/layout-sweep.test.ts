// The longest texts at the largest size. `../sweep` has the other languages.
import { defineSweepPass } from "../lib/sweep/passes";

defineSweepPass("every screen holds at 200% text size in fr", {
  language: "fr",
  hasLargeText: true,
});
