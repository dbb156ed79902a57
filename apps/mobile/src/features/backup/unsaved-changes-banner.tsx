import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { useLocalizer } from "@/hooks/use-localizer";

export function UnsavedChangesBanner({
  count = 0,
}: {
  readonly count: number | undefined;
}): ReactNode {
  const { t } = useLocalizer();
  if (count === 0) return null;
  return (
    <Banner
      message={t("backup.confirm.unsavedChanges", { count })}
      testID="unsaved-changes"
      tone="warning"
    />
  );
}
