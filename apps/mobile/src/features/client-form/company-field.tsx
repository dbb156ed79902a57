import { isCompanyClient } from "@panetally/contracts/clients/company";
import type { Client } from "@panetally/contracts/clients/records";
import { createSettingsLocalizer } from "@panetally/services/documents/sources";
import type { ReactNode } from "react";

import { FieldFrame } from "@/components/form/field-frame";
import type { Field } from "@/components/form/form-state";
import { usePicked } from "@/components/form/use-field";
import { Segments } from "@/components/ui/segments";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

type CompanyFieldProps = {
  readonly form: Field<Pick<Client, "name" | "isCompany" | "documentLanguage">>;
};

/** Shown only where the client's language addresses a company in another way than a person. */
export function CompanyField({ form }: CompanyFieldProps): ReactNode {
  const { t } = useLocalizer();
  const settings = useSettings();
  const isCompany = usePicked(form, isCompanyClient);
  const language = usePicked(form, ({ documentLanguage }) => documentLanguage ?? settings.language);
  const clientLocalizer = createSettingsLocalizer(settings, language);
  if (
    clientLocalizer.t("document.recipient", { name: "" }) ===
    clientLocalizer.t("document.companyRecipient", { name: "" })
  )
    return null;
  return (
    <FieldFrame field={form.at("isCompany")} label={t("clients.addressAs")}>
      <Segments
        choices={(["person", "company"] as const).map((value) => ({
          value,
          label: t(`clients.kinds.${value}`),
        }))}
        label={t("clients.addressAs")}
        onChange={(kind) => form.at("isCompany").set(kind === "company")}
        testID="field-isCompany"
        value={isCompany ? "company" : "person"}
      />
    </FieldFrame>
  );
}
