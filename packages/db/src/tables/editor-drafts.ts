import type { EditorDraft } from "@panetally/contracts/billing/editor-draft";
import { snakeCase, text } from "drizzle-orm/sqlite-core";

import { identity } from "../columns";

export const editorDrafts = snakeCase.table("editor_drafts", {
  ...identity<string>(),
  kind: text().$type<EditorDraft["kind"]>().notNull(),
  ownerId: text(),
  valuesJson: text().notNull(),
});
