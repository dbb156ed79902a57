import { NamedBusiness } from "@panetally/contracts/settings/named-business";
import type { Settings } from "@panetally/contracts/settings/records";
import { updateBusiness } from "@panetally/services/settings/update-settings";
import type { ReactNode } from "react";

import { FormSheet } from "@/components/form/form-sheet";
import { TextField } from "@/components/form/text-field";
import { useForm } from "@/components/form/use-form";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

type BusinessSheetProps = {
  readonly onSaved: (settings: Settings) => void;
  readonly onClose: () => void;
};

/** Asked before the first PDF, since a sent invoice keeps the details that it went out with. */
export function BusinessSheet({ onSaved, onClose }: BusinessSheetProps): ReactNode {
  const { t } = useLocalizer();
  const { business } = useSettings();
  const form = useForm({
    initial: {
      name: "",
      address: business.address ?? "",
      paymentInstructions: business.paymentInstructions ?? "",
    },
    schema: NamedBusiness,
    toInput: (values) => ({ ...business, ...values }),
    save: updateBusiness,
    onSaved,
  });
  return (
    <FormSheet form={form} onClose={onClose} title={t("settings.business.title")}>
      <TextField
        content="name"
        field={form.at("name")}
        hint={t("billing.businessNameHint")}
        label={t("settings.business.name")}
      />
      <TextField content="lines" field={form.at("address")} label={t("clients.address")} />
      <TextField
        content="lines"
        field={form.at("paymentInstructions")}
        label={t("settings.business.paymentInstructions")}
      />
    </FormSheet>
  );
}
