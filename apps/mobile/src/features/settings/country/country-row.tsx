import { getCountryName } from "@panetally/i18n/country-names";
import type { ReactNode } from "react";

import { FormSheet } from "@/components/form/form-sheet";
import { dotted } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { SettingRow, type SettingSheetProps } from "@/features/settings/setting-row";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

import { CountryFields } from "./country-fields";
import { useCountryForm } from "./use-country-form";

function CountrySheet(sheet: SettingSheetProps): ReactNode {
  const { t } = useLocalizer();
  const form = useCountryForm(sheet.onClose);
  return (
    <FormSheet form={form} saveLabel={t("settings.country.apply")} {...sheet}>
      <CountryFields form={form} />
      <Text tone="neutral" variant="caption">
        {t("settings.country.keepsOwn")}
      </Text>
    </FormSheet>
  );
}

export function CountryRow(): ReactNode {
  const { t, language } = useLocalizer();
  const { region, countryStatus } = useSettings();
  return (
    <SettingRow
      icon="place"
      testID="open-country"
      title={t("settings.country.title")}
      value={dotted(
        region && getCountryName(region, language),
        countryStatus !== "confirmed" && t("settings.country.unconfirmed"),
      )}
    >
      {(sheet) => <CountrySheet {...sheet} />}
    </SettingRow>
  );
}
