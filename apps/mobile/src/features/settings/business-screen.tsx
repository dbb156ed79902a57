import { BusinessInput } from "@panetally/contracts/settings/inputs";
import { updateBusiness } from "@panetally/services/settings/update-settings";
import type { ReactNode } from "react";

import { ContactFields, contactValues } from "@/components/form/contact-fields";
import { FormScreen } from "@/components/form/form-screen";
import { TextField } from "@/components/form/text-field";
import { useForm } from "@/components/form/use-form";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";
import { useShowSaved } from "@/hooks/use-show-saved";

export function BusinessScreen(): ReactNode {
  const { t } = useLocalizer();
  const { business } = useSettings();
  const showSaved = useShowSaved(true);
  const form = useForm({
    initial: {
      ...contactValues(business),
      taxName: business.taxName ?? "",
      paymentInstructions: business.paymentInstructions ?? "",
    },
    schema: BusinessInput,
    toInput: (values) => values,
    save: updateBusiness,
    onSaved: () => showSaved("/more/settings"),
  });
  return (
    <FormScreen form={form} title={t("settings.business.title")}>
      <TextField content="name" field={form.at("name")} label={t("settings.business.name")} />
      <ContactFields form={form} />
      <TextField content="code" field={form.at("taxNumber")} label={t("clients.taxNumber")} />
      <TextField
        content="code"
        field={form.at("taxName")}
        hint={t("settings.business.taxNameHint")}
        label={t("settings.business.taxName")}
      />
      <TextField
        content="lines"
        field={form.at("paymentInstructions")}
        hint={t("settings.business.paymentHint")}
        label={t("settings.business.paymentInstructions")}
      />
    </FormScreen>
  );
}
