import { ClientInput } from "@panetally/contracts/clients/inputs";
import type { Client } from "@panetally/contracts/clients/records";
import type { Language } from "@panetally/contracts/languages";
import { looksLikePhone } from "@panetally/contracts/search";
import { saveClient } from "@panetally/services/clients/clients";
import type { ReactNode } from "react";

import { ChoiceField } from "@/components/form/choice-field";
import { ContactFields, contactValues, type ContactValues } from "@/components/form/contact-fields";
import { FormScreen } from "@/components/form/form-screen";
import { FormSheet } from "@/components/form/form-sheet";
import { LANGUAGE_CHOICES } from "@/components/form/language-choices";
import { TextField } from "@/components/form/text-field";
import { useForm, type Form } from "@/components/form/use-form";
import { useLocalizer } from "@/hooks/use-localizer";
import { useShowSaved } from "@/hooks/use-show-saved";

import { CompanyField } from "./company-field";
import { PickContactRow } from "./pick-contact-row";
import { useDuplicateClientQuestions } from "./use-duplicate-client-questions";

type ClientValues = ContactValues & {
  readonly documentLanguage: Language | null;
  readonly isCompany: boolean | null;
  readonly notes: string;
};

const useClientForm = (
  client: Partial<Client>,
  onSaved: (saved: Client) => void,
): Form<ClientValues, Client> =>
  useForm({
    initial: {
      ...contactValues(client),
      documentLanguage: client.documentLanguage ?? null,
      isCompany: client.isCompany ?? null,
      notes: client.notes ?? "",
    },
    schema: ClientInput,
    toInput: (values) => ({ ...values, id: client.id ?? null }),
    listQuestions: useDuplicateClientQuestions(client),
    save: saveClient,
    onSaved,
  });

export function ClientForm({ client }: { readonly client?: Client }): ReactNode {
  const { t } = useLocalizer();
  const showSaved = useShowSaved(client !== undefined);
  const form = useClientForm(client ?? {}, ({ id }) => showSaved(`/clients/${id}`));
  return (
    <FormScreen form={form} title={t(client ? "clients.edit" : "clients.add")}>
      {client ? null : <PickContactRow form={form} />}
      <TextField
        autoFocus={!client}
        content="name"
        field={form.at("name")}
        label={t("clients.name")}
      />
      <ContactFields form={form} />
      <TextField content="code" field={form.at("taxNumber")} label={t("clients.taxNumber")} />
      <ChoiceField
        choices={[{ value: null, label: t("clients.appLanguage") }, ...LANGUAGE_CHOICES]}
        field={form.at("documentLanguage")}
        label={t("clients.documentLanguage")}
      />
      <CompanyField form={form} />
      <TextField content="lines" field={form.at("notes")} label={t("common.notes")} />
    </FormScreen>
  );
}

function prefillClient(search: string): Partial<Client> {
  if (looksLikePhone(search)) return { phone: search };
  return /^\S+@\S+$/.test(search) ? { email: search } : { name: search };
}

type NewClientSheetProps = {
  /** What the user searched for, which starts the phone, the email or the name. */
  readonly search: string;
  readonly onSaved: (client: Client) => void;
  readonly onClose: () => void;
};

/** Adds a client without leaving the form that needs one. */
export function NewClientSheet({ search, onSaved, onClose }: NewClientSheetProps): ReactNode {
  const { t } = useLocalizer();
  const form = useClientForm(prefillClient(search), onSaved);
  return (
    <FormSheet form={form} onClose={onClose} title={t("clients.add")}>
      <PickContactRow form={form} />
      <TextField content="name" field={form.at("name")} label={t("clients.name")} />
      <CompanyField form={form} />
      <ContactFields form={form} />
    </FormSheet>
  );
}
