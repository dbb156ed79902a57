import { mkdirSync, mkdtempSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test, vi } from "vitest";

import { scratchFolder } from "../../../../test/lib/scratch";
import { treeShakeEffect } from "../../metro/tree-shake-effect";

const temporaryDirectory = scratchFolder();

/** Tree-shakes Effect for an app whose only file has `source`. */
async function buildApp(source: string) {
  const directory = mkdtempSync(join(temporaryDirectory, "app-"));
  const sourceDirectory = join(directory, "src");
  const originModulePath = join(sourceDirectory, "main.ts");
  mkdirSync(sourceDirectory);
  writeFileSync(originModulePath, source);
  const resolveRequest = await treeShakeEffect({
    sourceDirectories: [sourceDirectory],
    outputDirectory: join(directory, "output"),
  });
  const importModule = (moduleName: string) =>
    import(resolveRequest({ originModulePath }, moduleName, "ios").filePath);
  return { resolveRequest, importModule };
}

const IMPORT_EFFECT = `import * as Effect from "effect/Effect";`;

test.each([
  [
    "namespace members",
    `${IMPORT_EFFECT} Effect.runSync(Effect.succeed(1));`,
    ["runSync", "succeed"],
  ],
  [
    "a member named by a reserved word",
    `${IMPORT_EFFECT} export const done = Effect.void;`,
    ["void"],
  ],
  ["a renamed import", `import { succeed as ok } from "effect/Effect"; ok(1);`, ["succeed"]],
  [
    "no namespace type",
    `${IMPORT_EFFECT} const one: Effect.Effect<1> = Effect.succeed(1);`,
    ["succeed"],
  ],
  ["no imported type", `import { type Effect, succeed } from "effect/Effect";`, ["succeed"]],
])("the copy exports %s", async (_, source, expected) => {
  const { importModule } = await buildApp(source);
  expect(Object.keys(await importModule("effect/Effect"))).toEqual(expected);
});

test("the copy runs an effect", async () => {
  const { importModule } = await buildApp(`${IMPORT_EFFECT} Effect.runSync(Effect.succeed(1));`);
  const Effect = await importModule("effect/Effect");
  expect(Effect.runSync(Effect.succeed(7))).toBe(7);
});

test.each([
  ["a namespace passed as a value", `${IMPORT_EFFECT} console.log(Effect);`],
  ["a destructured namespace", `${IMPORT_EFFECT} const { succeed } = Effect;`],
  ["an indexed namespace", `${IMPORT_EFFECT} Effect[name];`],
  ["a re-exported namespace", `${IMPORT_EFFECT} export { Effect };`],
  ["a re-exported member", `export { succeed } from "effect/Effect";`],
])("%s fails the build with its file and line", async (_, source) => {
  await expect(buildApp(source)).rejects.toThrow("main.ts:1: tree shaking");
});

test("an export that Effect lacks fails the build", async () => {
  await expect(buildApp(`${IMPORT_EFFECT} Effect.misspelled();`)).rejects.toThrow("misspelled");
});

test("an import of Effect from a file that was not scanned fails the build", async () => {
  const { resolveRequest } = await buildApp(`${IMPORT_EFFECT} Effect.succeed(1);`);
  const context = { originModulePath: "library.js" };
  expect(() => resolveRequest(context, "effect/Effect", "ios")).toThrow("library.js: tree shaking");
});

test("another package goes to Metro's own resolver", async () => {
  const { resolveRequest } = await buildApp(`${IMPORT_EFFECT} Effect.succeed(1);`);
  const context = { resolveRequest: vi.fn() };
  resolveRequest(context, "effective", "ios");
  expect(context.resolveRequest).toHaveBeenCalledWith(context, "effective", "ios");
});
