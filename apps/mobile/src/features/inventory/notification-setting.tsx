import { updatePreferences } from "@panetally/services/settings/update-settings";
import { useEffect, useState, type ReactNode } from "react";
import { AppState } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Rows, Section } from "@/components/ui/card";
import { SwitchRow } from "@/components/ui/switch-row";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";
import { useWrite } from "@/hooks/use-write";
import {
  askToNotify,
  notifyPermission,
  openNotifySettings,
  type NotifyPermission,
} from "@/lib/notify";

/** The permission can change in the system's settings, so it is read on each return to the app. */
function useNotifyPermission(): readonly [NotifyPermission | null, () => void] {
  const { t } = useLocalizer();
  const [permission, setPermission] = useState<NotifyPermission | null>(null);
  useEffect(() => {
    const look = (): void => void notifyPermission().then(setPermission);
    look();
    const subscription = AppState.addEventListener("change", look);
    return () => subscription.remove();
  }, []);
  const ask = (): void => {
    setPermission(null);
    void askToNotify(t("inventory.filter.low")).then(setPermission);
  };
  return [permission, ask];
}

export function NotificationSetting(): ReactNode {
  const { t } = useLocalizer();
  const { notifyLowStock } = useSettings();
  const write = useWrite();
  const [permission, ask] = useNotifyPermission();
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
