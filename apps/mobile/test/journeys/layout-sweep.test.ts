// The longest texts, the tallest script, and one that wraps between any two characters.
// `../sweep` has the other languages.
import { defineSweepPass } from "../lib/sweep/passes";

defineSweepPass("every screen holds at 200% text size in fr", {
  language: "fr",
  hasLargeText: true,
});

defineSweepPass("every screen fits 320 px in hi", { language: "hi" });

defineSweepPass("every screen fits 320 px in ja", { language: "ja" });
