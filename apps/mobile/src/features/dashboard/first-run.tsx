import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { Card, Rows } from "@/components/ui/card";
import { Column, Shares } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { RestoreButton } from "@/features/backup/restore-button";
import { CountryCard } from "@/features/settings/country/country-card";
import { CurrencyRow } from "@/features/settings/currency-row";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

export function FirstRun(): ReactNode {
  const { t } = useLocalizer();
  const isCountryAssumed = useSettings().countryStatus === "assumed";
  return (
    <>
      {isCountryAssumed ? <CountryCard /> : null}
      <Card>
        <Column gap={4}>
          <Text variant="heading">{t("dashboard.welcome")}</Text>
          <Text tone="neutral" variant="small">
            {t("dashboard.welcomeHint")}
          </Text>
        </Column>
        <Shares gap={8}>
          <Button
            label={t("jobs.add")}
            onPress={() => router.navigate("/jobs/new")}
            testID="action-addJob"
            variant={isCountryAssumed ? "outline" : "filled"}
          />
          <Button
            label={t("clients.add")}
            onPress={() => router.navigate("/clients/new")}
            testID="action-addClient"
          />
        </Shares>
        <Rows>
          <CurrencyRow />
        </Rows>
        <RestoreButton />
      </Card>
    </>
  );
}
