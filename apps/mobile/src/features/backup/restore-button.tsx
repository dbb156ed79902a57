import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { useRestore } from "@/features/backup/use-restore";
import { useLocalizer } from "@/hooks/use-localizer";

export function RestoreButton(): ReactNode {
  const { t } = useLocalizer();
  const restore = useRestore();
  return (
    <Column>
      {restore.status}
      <Button
        icon="restore"
        label={t("backup.restore")}
        onPress={restore.start}
        testID="action-restore"
        variant="plain"
      />
    </Column>
  );
}
