import type { Client } from "@panetally/contracts/clients/records";
import { extractPhoneNumber, toInternationalNumber } from "@panetally/contracts/phone-numbers";
import { createGreeting } from "@panetally/services/documents/client-messages";
import type { ReactNode } from "react";

import { ActionSheet } from "@/components/ui/action-sheet";
import { useLocalizer } from "@/hooks/use-localizer";
import { useOpenLink } from "@/hooks/use-open-link";
import { useSettings } from "@/hooks/use-settings";
import { useShareText, type Message } from "@/hooks/use-share-text";
import { createSmsLink, createWhatsAppLink } from "@/lib/contact-links";
import { toast } from "@/lib/toast-queue";

type RecipientSheetProps = {
  readonly recipient: Pick<Client, "name" | "phone">;
  readonly message: Message;
  readonly onClose: () => void;
};

/** Offers the apps that can take `message` to a client or a supplier. */
export function RecipientSheet({
  recipient,
  message: { title, text },
  onClose,
}: RecipientSheetProps): ReactNode {
  const { t, region } = useLocalizer();
  const openLink = useOpenLink();
  const shareText = useShareText();
  const number = extractPhoneNumber(recipient.phone ?? "", region);

  const openWhatsApp = (dialled: string): void => {
    const internationalNumber = toInternationalNumber(dialled, region);
    if (internationalNumber === null) toast(t("contact.needsCountryCode"), "danger");
    else openLink(createWhatsAppLink(internationalNumber, text));
  };

  return (
    <ActionSheet
      actions={[
        number !== null && {
          icon: "message",
          title: t("contact.sms"),
          onPress: () => openLink(createSmsLink(number, text)),
          testID: "option-sms",
        },
        number !== null && {
          icon: "whatsApp",
          title: t("contact.whatsApp"),
          onPress: () => openWhatsApp(number),
          testID: "option-whatsApp",
        },
        {
          icon: "share",
          title: t("contact.otherApp"),
          onPress: () => shareText({ title, text }),
          testID: "option-share",
        },
      ]}
      onClose={onClose}
      title={recipient.name}
    />
  );
}

type MessageSheetProps = {
  readonly client: Client;
  /** Without one, the message starts with a greeting in the client's language. */
  readonly message?: Message;
  readonly onClose: () => void;
};

export function MessageSheet({ client, message, onClose }: MessageSheetProps): ReactNode {
  const settings = useSettings();
  return (
    <RecipientSheet
      message={message ?? createGreeting({ client, settings })}
      onClose={onClose}
      recipient={client}
    />
  );
}
