import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { Row } from "@/components/ui/row";
import { useRestore } from "@/features/backup/use-restore";
import { useDatabase } from "@/hooks/use-database";
import { useLocalizer } from "@/hooks/use-localizer";

export function RestoreButton(): ReactNode {
  const { t } = useLocalizer();
  const restore = useRestore(useDatabase());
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

export function RestoreRow({ onPress }: { readonly onPress: () => void }): ReactNode {
  const { t } = useLocalizer();
  return (
    <Row
      details={[t("backup.restoreHint")]}
      icon="restore"
      onPress={onPress}
      testID="action-restore"
      title={t("backup.restore")}
      variant="action"
    />
  );
}
