import type { EditorDraft } from "@panetally/contracts/billing/editor-draft";
import * as Effect from "effect/Effect";

import { transact, type Action, type Service } from "../action";

export const saveEditorDraft: Service<EditorDraft> = (draft) =>
  transact((transaction) => transaction.save("editorDraft", [draft]));

export const deleteEditorDraft: Service<Pick<EditorDraft, "id">> = ({ id }) =>
  transact((transaction) => transaction.delete("editorDraft", { id }));

/** Runs `save` and deletes the draft `id` in one transaction, so that a kill cannot leave both. */
export const commitEditorDraft = <Value>(id: string, save: Action<Value>): Action<Value> =>
  transact(() => Effect.tap(save, deleteEditorDraft({ id })));
