import { describeFailure } from "@panetally/i18n/failure-text";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { toast } from "@/lib/toast-queue";

import { CountryFields } from "./country-fields";
import { useCountryForm } from "./use-country-form";

/** The first run's question. The rest of the app works without an answer. */
export function CountryCard(): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const form = useCountryForm(() => toast(t("common.saved")));
  return (
    <Card testID="country-card">
      <Text variant="heading">{t("settings.country.question")}</Text>
      <CountryFields form={form} />
      {form.failure ? (
        <Banner message={describeFailure(form.failure, localizer)} testID="error" tone="danger" />
      ) : null}
      <Button
        label={t("settings.country.confirm")}
        onPress={() => form.submit()}
        pending={form.pending}
        testID="action-confirmCountry"
        variant="filled"
      />
    </Card>
  );
}
