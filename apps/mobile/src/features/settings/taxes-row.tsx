import { getTaxKey, isSameTax } from "@panetally/contracts/tax/rates";
import { describeTax } from "@panetally/i18n/tax-text";
import { useState, type ReactNode } from "react";

import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { SettingRow, type SettingSheetProps } from "@/features/settings/setting-row";
import { TaxSheet } from "@/features/settings/tax-sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

function TaxesSheet(sheet: SettingSheetProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { taxes, defaultTaxParts } = useSettings();
  const [edited, setEdited] = useState<{ readonly index: number | null } | null>(null);
  if (edited !== null) return <TaxSheet index={edited.index} onClose={() => setEdited(null)} />;
  return (
    <Sheet variant="rows" {...sheet}>
      {taxes.map((tax, index) => (
        <Row
          details={[isSameTax(tax, defaultTaxParts) && t("settings.taxes.isDefault")]}
          key={getTaxKey(tax)}
          onPress={() => setEdited({ index })}
          testID="row"
          title={describeTax(tax, null, localizer)}
        />
      ))}
      <Row
        details={[t("settings.taxes.addHint")]}
        icon="add"
        onPress={() => setEdited({ index: null })}
        testID="add"
        title={t("settings.taxes.add")}
        variant="action"
      />
    </Sheet>
  );
}

export function TaxesRow(): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { taxes } = useSettings();
  return (
    <SettingRow
      icon="tag"
      testID="open-taxes"
      title={t("settings.taxes.title")}
      value={
        taxes.length === 0
          ? t("settings.taxes.none")
          : format.list(taxes.map((tax) => describeTax(tax, null, localizer)))
      }
    >
      {(sheet) => <TaxesSheet {...sheet} />}
    </SettingRow>
  );
}
