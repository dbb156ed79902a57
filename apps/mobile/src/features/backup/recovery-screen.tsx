import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { Screen } from "@/components/ui/screen";
import { RecoveryOptions } from "@/features/backup/recovery-options";
import { ShareLogButton } from "@/features/error-log/share-log-button";
import { useDatabase } from "@/hooks/use-database";
import { useIsDamaged } from "@/hooks/use-is-damaged";
import { useLocalizer } from "@/hooks/use-localizer";

export function RecoveryScreen(): ReactNode {
  const { t } = useLocalizer();
  const database = useDatabase();
  const isDamaged = useIsDamaged();
  return (
    <Screen title={t("recovery.title")}>
      {isDamaged ? (
        <Banner detail={t("recovery.damagedHint")} message={t("recovery.damaged")} tone="danger" />
      ) : null}
      <RecoveryOptions database={database} />
      <ShareLogButton />
    </Screen>
  );
}
