import { editorDraftJson } from "@panetally/persistence/queries/editor-drafts";
import type { ReactNode } from "react";

import { Loaded } from "@/components/ui/loaded";
import { useQuery } from "@/hooks/use-query";

type DraftLoaderProps = {
  readonly id: string;
  readonly children: (draftJson: string | null) => ReactNode;
};

/** Reads an editor's stored draft before the editor mounts. */
export function DraftLoader({ id, children }: DraftLoaderProps): ReactNode {
  const queryResult = useQuery(editorDraftJson, { id });
  // The router reuses a screen whose parameters change, and an editor must not outlive its draft's id.
  return queryResult.current ? (
    <Loaded key={id} queryResult={queryResult}>
      {children}
    </Loaded>
  ) : null;
}
