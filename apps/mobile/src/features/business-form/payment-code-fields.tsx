import { PAYMENT_SCHEMES } from "@panetally/contracts/documents/constants";
import { isSchemeAvailable } from "@panetally/contracts/documents/payment-code";
import type { ReactNode } from "react";

import { ChoiceField } from "@/components/form/choice-field";
import type { Field } from "@/components/form/form-state";
import { useValue } from "@/components/form/use-field";
import { useLocalizer } from "@/hooks/use-localizer";
import { useSettings } from "@/hooks/use-settings";

import type { PaymentCodeValues } from "./branding-values";
import { ImageField } from "./image-field";
import { PaymentAccountFields } from "./payment-account-fields";

type PaymentCodeFieldsProps = {
  readonly field: Field<PaymentCodeValues>;
  readonly picture: Field<string | null>;
};

export function PaymentCodeFields({ field, picture }: PaymentCodeFieldsProps): ReactNode {
  const { t } = useLocalizer();
  const { currencyCode } = useSettings();
  const scheme = useValue(field.at("scheme"));
  const schemes = PAYMENT_SCHEMES.filter(
    (value) => value === scheme || isSchemeAvailable(value, currencyCode),
  );
  const isUsable = scheme === null || isSchemeAvailable(scheme, currencyCode);
  return (
    <>
      <ChoiceField
        choices={[null, ...schemes].map((value) => ({
          value,
          label: t(`settings.paymentCode.schemes.${value ?? "none"}`),
        }))}
        field={field.at("scheme")}
        hint={t(isUsable ? "settings.paymentCode.hint" : "settings.paymentCode.otherCurrency")}
        label={t("settings.paymentCode.title")}
        onChange={(picked) => {
          if (picked !== scheme) field.set({ ...field.get(), account: "", bank: "" });
        }}
      />
      <PaymentAccountFields field={field} />
      {scheme === "picture" ? <ImageField field={picture} kind="paymentPicture" /> : null}
    </>
  );
}
