import { THEMES, UNIT_SYSTEMS } from "@panetally/contracts/settings/records";
import { LANGUAGE_NAMES } from "@panetally/i18n/device-locale";
import { updateUnitSystem } from "@panetally/services/settings/update-country";
import { updatePreferences } from "@panetally/services/settings/update-settings";
import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { LANGUAGE_CHOICES } from "@/components/form/language-choices";
import { Rows, Section } from "@/components/ui/card";
import { ChoiceSheet } from "@/components/ui/choice-sheet";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { BackupSection } from "@/features/backup/backup-section";
import { MaintenanceRows } from "@/features/backup/maintenance-rows";
import { NotificationSetting } from "@/features/inventory/notification-setting";
import { CurrencyRow } from "@/features/settings/currency-row";
import { NumberingRow } from "@/features/settings/numbering-row";
import { SettingRow } from "@/features/settings/setting-row";
import { TaxesRow } from "@/features/settings/taxes-row";
import { TermsRow } from "@/features/settings/terms-row";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";
import { useWrite } from "@/hooks/use-write";

import { CountryRow } from "./country/country-row";

export function SettingsScreen(): ReactNode {
  const { t } = useLocalizer();
  const settings = useSettings();
  const write = useWrite();
  const themes = THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }));
  return (
    <Screen title={t("common.more.settings")}>
      <Section title={t("settings.app")}>
        <Rows>
          <SettingRow
            icon="language"
            testID="field-language"
            title={t("settings.language")}
            value={LANGUAGE_NAMES[settings.language]}
          >
            {(sheet) => (
              <ChoiceSheet
                choices={LANGUAGE_CHOICES}
                onPick={(language) => write.run(updatePreferences({ language }))}
                value={settings.language}
                {...sheet}
              />
            )}
          </SettingRow>
          <SettingRow
            icon="theme"
            testID="field-theme"
            title={t("settings.theme")}
            value={t(`settings.themes.${settings.theme}`)}
          >
            {(sheet) => (
              <ChoiceSheet
                choices={themes}
                onPick={(theme) => write.run(updatePreferences({ theme }))}
                value={settings.theme}
                {...sheet}
              />
            )}
          </SettingRow>
          <SettingRow
            icon="sizes"
            testID="field-unitSystem"
            title={t("settings.units.title")}
            value={t(`settings.units.systems.${settings.unitSystem}`)}
          >
            {(sheet) => (
              <ChoiceSheet
                choices={UNIT_SYSTEMS.map((value) => ({
                  value,
                  label: t(`settings.units.systems.${value}`),
                }))}
                onPick={(unitSystem) => write.run(updateUnitSystem({ unitSystem }))}
                value={settings.unitSystem}
                {...sheet}
              />
            )}
          </SettingRow>
        </Rows>
      </Section>
      <Section title={t("settings.billing")}>
        <Rows>
          <Row
            details={[settings.business.name ?? t("settings.business.missing")]}
            icon="business"
            onPress={() => router.navigate("/more/settings/business")}
            testID="open-business"
            title={t("settings.business.title")}
          />
          <Row
            details={[t("settings.pages.hint")]}
            icon="quote"
            onPress={() => router.navigate("/more/settings/pages")}
            testID="open-pages"
            title={t("settings.pages.title")}
          />
          <CountryRow />
          <CurrencyRow />
          <TermsRow />
          <TaxesRow />
          <NumberingRow />
        </Rows>
      </Section>
      <NotificationSetting />
      <BackupSection />
      <MaintenanceRows />
      <Text style={styles.version} testID="version" tone="neutral" variant="caption">
        {t("settings.version", { version: Constants.expoConfig?.version ?? "" })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { textAlign: "center" } });
