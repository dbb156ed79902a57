// Effect relies on tree shaking, which Metro lacks, and Expo's experimental version keeps every
// export behind an `import * as`. So Rolldown first reduces Effect to the exports that the app uses.

const {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  renameSync,
  writeFileSync,
} = require("node:fs");
const { dirname, join } = require("node:path");

const { collectImports } = require("./collect-imports");

/** Marks the id of a virtual module for Rolldown. */
const ENTRY_PREFIX = "\0entry:";

const isEffectModule = (moduleName) => moduleName === "effect" || moduleName.startsWith("effect/");

function listSourceFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => join(directory, name));
}

/** Maps each imported Effect module to its used exports and the files that import it. */
function collectUsage(sourceDirectories) {
  const usage = new Map();
  for (const filename of sourceDirectories.flatMap(listSourceFiles)) {
    const source = readFileSync(filename, "utf8");
    if (!source.includes("effect")) continue;
    const imports = collectImports({ filename, source, isIncluded: isEffectModule });
    for (const { moduleName, exportNames } of imports) {
      const moduleUsage = usage.get(moduleName) ?? { exportNames: new Set(), importers: new Set() };
      for (const name of exportNames) moduleUsage.exportNames.add(name);
      moduleUsage.importers.add(filename);
      usage.set(moduleName, moduleUsage);
    }
  }
  return usage;
}

/** Copies each export, because Babel compiles a re-export to a getter that runs at every use. */
function createEntrySource(moduleName, exportNames) {
  const copyExport = (name) => `
    import { ${name} as imported_${name} } from "${moduleName}";
    const exported_${name} = imported_${name};
    export { exported_${name} as ${name} };`;
  return [...exportNames].sort().map(copyExport).join("");
}

/** Returns an entry chunk for each key of `usage`, and a chunk for each Effect file that they need. */
async function generateChunks(usage) {
  const { build } = await import("rolldown");
  const entryPlugin = {
    name: "effect-entries",
    resolveId: (id) => (id.startsWith(ENTRY_PREFIX) ? id : null),
    load(id) {
      if (!id.startsWith(ENTRY_PREFIX)) return null;
      const moduleName = id.slice(ENTRY_PREFIX.length);
      return createEntrySource(moduleName, usage.get(moduleName).exportNames);
    },
  };
  const { output } = await build({
    cwd: __dirname,
    input: [...usage.keys()].sort().map((moduleName) => ENTRY_PREFIX + moduleName),
    platform: "neutral",
    plugins: [entryPlugin],
    // Separate files let `inlineRequires` defer each module, and keep their names in stack traces.
    output: { format: "esm", preserveModules: true },
    write: false,
  });
  return output;
}

/** `npm test` runs the browser and phone builds at once, and neither may read a partial file. */
function writeFileAtomically(filePath, contents) {
  if (existsSync(filePath) && readFileSync(filePath, "utf8") === contents) return;
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, contents);
  renameSync(temporaryPath, filePath);
}

/**
 * Writes to `outputDirectory` the part of Effect that the TypeScript files of `sourceDirectories`
 * use at this call, and returns a `resolveRequest` for Metro that resolves their imports to it.
 */
async function treeShakeEffect({ sourceDirectories, outputDirectory }) {
  const usage = collectUsage(sourceDirectories);
  const entryPaths = new Map();
  for (const chunk of await generateChunks(usage)) {
    const filePath = join(outputDirectory, chunk.fileName);
    writeFileAtomically(filePath, chunk.code);
    if (chunk.isEntry) entryPaths.set(chunk.facadeModuleId, filePath);
  }

  return function resolveRequest(context, moduleName, platform) {
    if (!isEffectModule(moduleName)) return context.resolveRequest(context, moduleName, platform);
    if (!usage.get(moduleName)?.importers.has(context.originModulePath)) {
      throw new Error(
        `${context.originModulePath}: tree shaking needs ${moduleName} to be loaded by an import declaration in a TypeScript file of sourceDirectories`,
      );
    }
    return { type: "sourceFile", filePath: entryPaths.get(ENTRY_PREFIX + moduleName) };
  };
}

module.exports = { treeShakeEffect };
