import type { Party } from "@panetally/contracts/settings/records";
import type { ReactNode } from "react";

import type { Field } from "@/components/form/form-state";
import { TextField } from "@/components/form/text-field";
import { useLocalizer } from "@/hooks/use-localizer";

export type ContactValues = Readonly<Record<keyof Party, string>>;

export const contactValues = (party: Partial<Party>): ContactValues => ({
  name: party.name ?? "",
  phone: party.phone ?? "",
  email: party.email ?? "",
  address: party.address ?? "",
  taxNumber: party.taxNumber ?? "",
});

/** How to reach a client, or the business itself. */
export function ContactFields({ form }: { readonly form: Field<ContactValues> }): ReactNode {
  const { t } = useLocalizer();
  return (
    <>
      <TextField content="phone" field={form.at("phone")} label={t("clients.phone")} />
      <TextField content="email" field={form.at("email")} label={t("clients.email")} />
      <TextField content="lines" field={form.at("address")} label={t("clients.address")} />
    </>
  );
}
