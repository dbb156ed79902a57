import { NamedBusiness } from "@panetally/contracts/documents/inputs";
import { isTaxCharged } from "@panetally/contracts/settings/tax-settings";
import { updateBusiness } from "@panetally/services/settings/update-business";
import type { ReactNode } from "react";

import { FormSheet } from "@/components/form/form-sheet";
import { LabelledValueFields } from "@/components/form/labelled-value-fields";
import { MoreFields } from "@/components/form/more-fields";
import { TextField } from "@/components/form/text-field";
import { useForm } from "@/components/form/use-form";
import {
  createBrandingInput,
  createBrandingValues,
} from "@/features/business-form/branding-values";
import { PaymentAccountFields } from "@/features/business-form/payment-account-fields";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

type BusinessSheetProps = { readonly onSaved: () => void; readonly onClose: () => void };

/** Asked before the first PDF, since a sent document keeps the details that it went out with. */
export function BusinessSheet({ onSaved, onClose }: BusinessSheetProps): ReactNode {
  const { t } = useLocalizer();
  const settings = useSettings();
  const { business, branding } = settings;
  const form = useForm({
    initial: {
      name: "",
      address: business.address ?? "",
      taxNumber: business.taxNumber ?? "",
      paymentInstructions: business.paymentInstructions ?? "",
      branding: createBrandingValues(branding),
    },
    schema: NamedBusiness,
    toInput: (values) => ({
      ...business,
      ...values,
      branding: createBrandingInput(values.branding),
    }),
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
      {branding.taxNumberLabel === null && branding.registrations.length === 0 ? null : (
        <MoreFields isExpanded={isTaxCharged(settings)} label={t("settings.business.addNumber")}>
          {branding.taxNumberLabel === null ? null : (
            <TextField
              content="code"
              field={form.at("taxNumber")}
              label={branding.taxNumberLabel}
            />
          )}
          <LabelledValueFields field={form.at("branding").at("registrations")} />
        </MoreFields>
      )}
      <TextField
        content="lines"
        field={form.at("paymentInstructions")}
        label={t("settings.business.paymentInstructions")}
      />
      <PaymentAccountFields field={form.at("branding").at("paymentCode")} />
    </FormSheet>
  );
}
