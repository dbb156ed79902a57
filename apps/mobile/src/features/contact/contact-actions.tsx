import type { Client } from "@panetally/contracts/clients/records";
import { extractPhoneNumber } from "@panetally/contracts/phone-numbers";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Press } from "@/components/ui/press";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";
import { useOpenLink } from "@/hooks/use-open-link";
import { createCallLink, createDirectionsLink } from "@/lib/contact-links";
import { minimum } from "@/theme/tokens";

import { MessageSheet } from "./message-sheet";

type ContactActionProps = {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly testID: string;
};

function ContactAction({ icon, label, ...press }: ContactActionProps): ReactNode {
  return (
    <Press style={styles.action} {...press}>
      <Icon name={icon} />
      <Text style={styles.label} variant="label">
        {label}
      </Text>
    </Press>
  );
}

type ContactButtonsProps = {
  readonly phone: string | null;
  readonly address: string | null;
  readonly renderMessageSheet: (onClose: () => void) => ReactNode;
};

/** Call, message and directions, as one row of a card. Each shows only if it has somewhere to go. */
export function ContactButtons({
  phone,
  address,
  renderMessageSheet,
}: ContactButtonsProps): ReactNode {
  const { t, region } = useLocalizer();
  const openLink = useOpenLink();
  const [isWriting, setIsWriting] = useState(false);
  const number = extractPhoneNumber(phone ?? "", region);
  return (
    <View style={styles.actions}>
      {number === null ? null : (
        <ContactAction
          icon="phone"
          label={t("contact.call")}
          onPress={() => openLink(createCallLink(number))}
          testID="action-call"
        />
      )}
      <ContactAction
        icon="message"
        label={t("contact.message")}
        onPress={() => setIsWriting(true)}
        testID="action-message"
      />
      {address === null ? null : (
        <ContactAction
          icon="directions"
          label={t("contact.directions")}
          onPress={() => openLink(createDirectionsLink(address))}
          testID="action-directions"
        />
      )}
      {isWriting ? renderMessageSheet(() => setIsWriting(false)) : null}
    </View>
  );
}

type ContactActionsProps = { readonly client: Client; readonly address: string | null };

export function ContactActions({ client, address }: ContactActionsProps): ReactNode {
  return (
    <ContactButtons
      address={address}
      phone={client.phone}
      renderMessageSheet={(onClose) => <MessageSheet client={client} onClose={onClose} />}
    />
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: "center",
    flexGrow: 1,
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: minimum.control,
    minWidth: minimum.touch,
    padding: 8,
  },
  actions: { flexDirection: "row", flexWrap: "wrap" },
  label: { textAlign: "center" },
});
