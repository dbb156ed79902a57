import type { EditorDraft } from "@panetally/contracts/billing/editor-draft";
import { editorDrafts } from "@panetally/db/tables/editor-drafts";

import type { Query } from "../query";
import { hasId } from "./fragments";

export const editorDraftJson: Query<{ readonly id: string }, string | null> = {
  // An editor reads its draft once. Its own writes must not render it again.
  reads: [],
  run: async (db, { id }) => {
    const [draft] = await db
      .select({ json: editorDrafts.valuesJson })
      .from(editorDrafts)
      .where(hasId(editorDrafts.id, id));
    return draft?.json ?? null;
  },
};

export const editorDraftList: Query<null, ReadonlyArray<Pick<EditorDraft, "id" | "kind">>> = {
  reads: ["editorDraft"],
  run: (db) => db.select({ id: editorDrafts.id, kind: editorDrafts.kind }).from(editorDrafts),
};
