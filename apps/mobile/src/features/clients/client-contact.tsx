import type { Client } from "@panetally/contracts/clients/records";
import { LANGUAGE_NAMES } from "@panetally/i18n/device-locale";
import { openURL } from "expo-linking";
import type { ReactNode } from "react";

import { Rows } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { useLocalizer } from "@/hooks/use-localizer";
import { callLink, mailLink } from "@/lib/contact-links";
import { toast } from "@/lib/toast-queue";

export function ClientContact({ client }: { readonly client: Client }): ReactNode {
  const { t } = useLocalizer();
  const { phone, email, address, taxNumber, documentLanguage } = client;
  if (!(phone ?? email ?? address ?? taxNumber ?? documentLanguage)) return null;
  const open = (link: string): void =>
    void openURL(link).catch(() => toast(t("clients.noApp"), "danger"));
  return (
    <Rows>
      {phone ? (
        <Row
          aria-label={t("clients.call", { phone })}
          icon="phone"
          onPress={() => open(callLink(phone))}
          testID="action-call"
          title={phone}
        />
      ) : null}
      {email ? (
        <Row
          aria-label={t("clients.write", { email })}
          icon="email"
          onPress={() => open(mailLink(email))}
          testID="action-email"
          title={email}
        />
      ) : null}
      {address ? <Row icon="place" title={address} /> : null}
      {taxNumber ? (
        <Row details={[t("clients.taxNumber")]} icon="number" title={taxNumber} />
      ) : null}
      {documentLanguage ? (
        <Row
          details={[t("clients.documentLanguage")]}
          icon="language"
          title={LANGUAGE_NAMES[documentLanguage]}
        />
      ) : null}
    </Rows>
  );
}
