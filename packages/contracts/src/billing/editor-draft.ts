import * as Schema from "effect/Schema";

import { Text } from "../text";

/** The unsaved contents of a quote's or an invoice's editor. It stays out of a backup. */
export const EditorDraft = Schema.Struct({
  /** The route that opens the editor. */
  id: Text,
  kind: Schema.Literals(["quote", "invoice"]),
  /** The job, invoice or client whose deletion also deletes the draft. */
  ownerId: Schema.NullOr(Text),
  valuesJson: Text,
});
export type EditorDraft = typeof EditorDraft.Type;
