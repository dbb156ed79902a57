import { useState, type ReactNode } from "react";

import { createDiscardQuestion } from "@/components/form/use-discard";
import { Banner } from "@/components/ui/banner";
import { confirm } from "@/components/ui/dialog";
import type { DocumentValues } from "@/features/billing/editor/document-values";
import type { DocumentForm } from "@/features/billing/editor/use-document-form";
import { useLocalizer } from "@/hooks/use-localizer";

export function RestoredDraftBanner({ form }: { readonly form: DocumentForm }): ReactNode {
  const { t } = useLocalizer();
  const [isVisible, setIsVisible] = useState(form.restoredDraft !== null);
  if (!isVisible) return null;
  const hasConflict = form.restoredDraft?.hasConflict;
  const discardDraft = (): void =>
    confirm(createDiscardQuestion(t), () => {
      setIsVisible(false);
      form.reset(form.state.get().clean as DocumentValues);
    });
  return (
    <Banner
      detail={t("billing.editor.restoredHint")}
      icon="undo"
      message={t(hasConflict ? "billing.editor.restoredOutdated" : "billing.editor.restored")}
      onPress={discardDraft}
      testID="action-discardDraft"
      tone={hasConflict ? "warning" : "info"}
    />
  );
}
