import type { Client } from "@panetally/contracts/clients/records";
import { extractPhoneNumber } from "@panetally/contracts/phone-numbers";
import { LANGUAGE_NAMES } from "@panetally/i18n/device-locale";
import { useState, type ReactNode } from "react";

import { Rows } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { MessageSheet } from "@/features/contact/message-sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { useOpenLink } from "@/hooks/use-open-link";
import { createCallLink, createDirectionsLink, createMailLink } from "@/lib/contact-links";

export function ClientContact({ client }: { readonly client: Client }): ReactNode {
  const { t, region } = useLocalizer();
  const openLink = useOpenLink();
  const [isWriting, setIsWriting] = useState(false);
  const { phone, email, address, taxNumber, documentLanguage } = client;
  if (!(phone ?? email ?? address ?? taxNumber ?? documentLanguage)) return null;
  const number = extractPhoneNumber(phone ?? "", region);

  return (
    <>
      <Rows>
        {phone ? (
          <Row
            aria-label={number === null ? undefined : t("clients.call", { phone })}
            icon="phone"
            onPress={number === null ? undefined : () => openLink(createCallLink(number))}
            testID="action-call"
            title={phone}
          />
        ) : null}
        <Row
          icon="message"
          onPress={() => setIsWriting(true)}
          testID="action-message"
          title={t("contact.message")}
        />
        {email ? (
          <Row
            aria-label={t("clients.write", { email })}
            icon="email"
            onPress={() => openLink(createMailLink(email))}
            testID="action-email"
            title={email}
          />
        ) : null}
        {address ? (
          <Row
            details={[t("contact.directions")]}
            icon="place"
            onPress={() => openLink(createDirectionsLink(address))}
            testID="action-directions"
            title={address}
          />
        ) : null}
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
      {isWriting ? <MessageSheet client={client} onClose={() => setIsWriting(false)} /> : null}
    </>
  );
}
