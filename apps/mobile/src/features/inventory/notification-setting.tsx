import { updatePreferences } from "@panetally/services/settings/update-settings";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Rows, Section } from "@/components/ui/card";
import { SwitchRow } from "@/components/ui/switch-row";
import { useLocalizer } from "@/hooks/use-localizer";
import { useNotifyPermission } from "@/hooks/use-notify-permission";
import { useSettings } from "@/hooks/use-settings";
import { useWrite } from "@/hooks/use-write";
import { openNotifySettings } from "@/lib/notify";

export function NotificationSetting(): ReactNode {
  const { t } = useLocalizer();
  const { notifyLowStock } = useSettings();
  const write = useWrite();
  const [permission, ask] = useNotifyPermission({
    id: "low-stock",
    name: t("inventory.filter.low"),
  });
  const failure = notifyLowStock && permission !== "granted" ? permission : null;

  return (
    <Section title={t("inventory.notify.section")}>
      <Rows>
        <SwitchRow
          details={[t("inventory.notify.settingHint")]}
          icon="bell"
          onChange={(on) => {
            write.run(updatePreferences({ notifyLowStock: on }));
            if (on) ask();
          }}
          testID="field-notifyLowStock"
          title={t("inventory.filter.low")}
          value={notifyLowStock}
        />
      </Rows>
      {failure ? <Banner message={t(`inventory.notify.${failure}`)} tone="warning" /> : null}
      {failure === "askable" ? <Button label={t("inventory.notify.allow")} onPress={ask} /> : null}
      {failure === "blocked" && openNotifySettings ? (
        <Button label={t("inventory.notify.openSettings")} onPress={openNotifySettings} />
      ) : null}
    </Section>
  );
}
