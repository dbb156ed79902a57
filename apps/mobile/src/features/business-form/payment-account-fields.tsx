import { listVietQrBanks } from "@panetally/services/documents/vietnamese-banks";
import type { ReactNode } from "react";

import { ChoiceField } from "@/components/form/choice-field";
import type { Field } from "@/components/form/form-state";
import { TextField } from "@/components/form/text-field";
import { useValue } from "@/components/form/use-field";
import { useLocalizer } from "@/hooks/use-localizer";

import type { PaymentCodeValues } from "./branding-values";

/** What the chosen scheme needs. There is nothing to type for a picture. */
export function PaymentAccountFields({
  field,
}: {
  readonly field: Field<PaymentCodeValues>;
}): ReactNode {
  const { t } = useLocalizer();
  const scheme = useValue(field.at("scheme"));
  if (scheme === null || scheme === "picture") return null;
  return (
    <>
      <TextField
        content={scheme === "upi" ? "email" : "code"}
        field={field.at("account")}
        hint={t("settings.paymentCode.accountHint")}
        label={t(`settings.paymentCode.accounts.${scheme}`)}
      />
      {scheme === "vietQr" ? (
        <ChoiceField
          choices={listVietQrBanks().map(({ bin, name }) => ({ value: bin, label: name }))}
          field={field.at("bank")}
          label={t("settings.paymentCode.bank")}
        />
      ) : (
        <TextField
          content="name"
          field={field.at("holder")}
          hint={t("settings.paymentCode.holderHint")}
          label={t("settings.paymentCode.holder")}
        />
      )}
      {scheme === "epc" ? (
        <TextField content="code" field={field.at("bank")} label={t("settings.paymentCode.bic")} />
      ) : null}
    </>
  );
}
