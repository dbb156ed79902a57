import { join } from "node:path";

import { english } from "@panetally/i18n/locales/en";
import ts from "typescript";
import { expect, test } from "vitest";

import { flatten } from "../../../../packages/i18n/test/lib/flatten";
import { usedKeys, writtenText } from "../lib/source-strings";

const APP = join(import.meta.dirname, "../..");
const { config } = ts.readConfigFile(join(APP, "tsconfig.json"), ts.sys.readFile);
const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, APP);
const program = ts.createProgram(
  [...fileNames, ...ts.sys.readDirectory(join(APP, "src"), [".ts", ".tsx"])],
  options,
);
const checker = program.getTypeChecker();
const sources = program
  .getSourceFiles()
  .filter(({ fileName }) => !/node_modules|locales/.test(fileName));

test("every key is used, and every key that is used exists", () => {
  const used = new Set(sources.flatMap((file) => usedKeys(file, checker)));
  const keys = new Set(flatten(english).map(([key]) => key.replace(/_(one|other)$/, "")));
  expect([...keys].filter((key) => !used.has(key))).toEqual([]);
  expect([...used].filter((key) => !keys.has(key))).toEqual([]);
});

test("no text is written directly in a screen", () => {
  const screens = sources.filter(({ fileName }) => fileName.includes("apps/mobile/"));
  expect(screens.length).toBeGreaterThan(100);
  expect(
    screens.flatMap((file) => writtenText(file).map((text) => `${file.fileName}: ${text}`)),
  ).toEqual([]);
});

// A browser draws it, but on a phone a string outside `Text` throws.
test("no screen has a bare space as a child", () => {
  expect(
    sources
      .filter(({ fileName, text }) => fileName.endsWith(".tsx") && text.includes('{" "}'))
      .map(({ fileName }) => fileName),
  ).toEqual([]);
});

test("text written directly is noticed, and names are not", () => {
  const screen = `
    toast("Saved", "danger");
    <Row icon="job" title={kind === "one" ? "Job" : t("jobs.many")} details={[\`\${count} left\`]}>
      Hello {name ?? "nobody"}
    </Row>`;
  const file = ts.createSourceFile("screen.tsx", screen, ts.ScriptTarget.Latest, true);
  expect(writtenText(file).sort()).toEqual(["Hello", "Job", "Saved", "left", "nobody"]);
});
