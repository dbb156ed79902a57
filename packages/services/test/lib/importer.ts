import type { ImportKind } from "@panetally/contracts/imports/columns";
import type { Language } from "@panetally/contracts/languages";
import { createLocalizer } from "@panetally/i18n/localizer";

import { previewImport } from "../../src/imports/preview-import";
import { describeRowProblem } from "../../src/imports/row-problems";
import { createFileReader } from "./backups";
import { sqliteBooks } from "./books";

/** An empty database in the UK, with the steps of an import. */
export async function openImporter(language: Language = "en") {
  const database = await sqliteBooks();
  const localizer = createLocalizer({
    language,
    region: "GB",
    currency: { symbol: "£", decimals: 2 },
  });
  function createPreview(kind: ImportKind, content: string | Uint8Array) {
    const bytes = Buffer.from(content);
    return previewImport(
      kind,
      { reportedSize: 0, open: async () => createFileReader(bytes) },
      localizer,
    );
  }
  const readPlan = async (kind: ImportKind, content: string | Uint8Array) =>
    (await database.run(createPreview(kind, content))).plan;
  return {
    ...database,
    localizer,
    createPreview,
    readPlan,
    readInputs: async (kind: ImportKind, content: string | Uint8Array) =>
      (await readPlan(kind, content)).added.map(({ input }) => input),
    /** Each failed row as the preview words it. */
    readProblems: async (kind: ImportKind, content: string | Uint8Array) =>
      (await readPlan(kind, content)).failed.map(
        ({ number, problem }) => `${number}: ${describeRowProblem(kind, problem, localizer)}`,
      ),
    readFailure: (kind: ImportKind, content: string | Uint8Array) =>
      database.refusal(createPreview(kind, content)),
  };
}
