import { expect, test } from "vitest";

import { bareDigits, fold, looksLikePhone, searchWords, toSearchText } from "../src/search";
import cases from "./cases/search.json";

test.each(cases)("$query in $text: $found", ({ text, query, found }) => {
  expect(searchWords(query).every((word) => toSearchText(text).includes(word))).toBe(found);
});

test("a phone keyboard's apostrophe, and spaces that cannot be seen, make no difference", () => {
  expect(fold("O’Brien\u3000\u200bGlas")).toBe(fold("o'brien glas"));
});

test("a Korean syllable is not found inside a longer one", () => {
  expect(fold("칸")).not.toContain(fold("카"));
});

test("a phone number is its digits, at any width", () => {
  expect(bareDigits("＋１ (555) 01-00")).toBe("15550100");
  expect(["(555)", "555-0100", "-", "b12"].map(looksLikePhone)).toEqual([true, true, false, false]);
});
