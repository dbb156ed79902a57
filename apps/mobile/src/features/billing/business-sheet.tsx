import { NamedBusiness } from "@panetally/contracts/settings/named-business";
import type { Settings } from "@panetally/contracts/settings/records";
import { updateBusiness } from "@panetally/services/settings/update-settings";
import type { ReactNode } from "react";

import { FormSheet } from "@/components/form/form-sheet";
import { TextField } from "@/components/form/text-field";
import { useForm } from "@/hooks/use-form";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

type BusinessNameSheetProps = {
  readonly onSaved: (settings: Settings) => void;
  readonly onClose: () => void;
};

export function BusinessNameSheet({ onSaved, onClose }: BusinessNameSheetProps): ReactNode {
  const { t } = useLocalizer();
  const { business } = useSettings();
  const form = useForm({
    initial: { name: "" },
    rules: NamedBusiness,
    toInput: ({ name }) => ({ ...business, name }),
    save: updateBusiness,
    onSaved,
  });
  return (
    <FormSheet form={form} onClose={onClose} title={t("billing.businessNameTitle")}>
      <TextField
        content="name"
        field={form.at("name")}
        hint={t("billing.businessNameHint")}
        label={t("settings.business.name")}
      />
    </FormSheet>
  );
}
