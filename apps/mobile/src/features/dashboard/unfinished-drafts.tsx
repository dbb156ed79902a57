import { editorDraftList } from "@panetally/persistence/queries/editor-drafts";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { useLocalizer } from "@/hooks/use-localizer";
import { useQuery } from "@/hooks/use-query";

/** Leads back to each editor that was open when the app was closed. */
export function UnfinishedDraftBanners(): ReactNode {
  const { t } = useLocalizer();
  const { data: drafts = [] } = useQuery(editorDraftList, null);
  return drafts.map(({ id, kind }) => (
    <Banner
      icon="edit"
      key={id}
      message={t(`billing.editor.unfinished.${kind}`)}
      onPress={() => router.navigate(id)}
      testID="action-resumeDraft"
      tone="info"
    />
  ));
}
