import { useState, type ReactNode } from "react";
import { Linking } from "react-native";

import type { ContactValues } from "@/components/form/contact-fields";
import type { Field } from "@/components/form/form-state";
import { Banner } from "@/components/ui/banner";
import { Rows } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { useLocalizer } from "@/hooks/use-localizer";
import { errorLog } from "@/lib/error-log";
import { pickContact, type PickedContact } from "@/lib/pick-contact";
import { toast } from "@/lib/toast-queue";

/** Fills the form from one of the phone's contacts. A detail that the contact lacks keeps what was typed. */
export function PickContactRow({ form }: { readonly form: Field<ContactValues> }): ReactNode {
  const { t } = useLocalizer();
  const [isDenied, setIsDenied] = useState(false);
  const openPicker = pickContact;
  if (openPicker === null) return null;

  const fillForm = (result: PickedContact | "denied" | "cancelled"): void => {
    setIsDenied(result === "denied");
    if (typeof result === "string") return;
    for (const name of ["name", "phone", "email", "address"] as const)
      if (result[name] !== "") form.at(name).set(result[name]);
  };

  const showFailure = (error: unknown): void => {
    errorLog.logError("pickContact", error);
    toast(t("contact.pickFailed"), "danger");
  };

  return (
    <>
      <Rows>
        <Row
          icon="contacts"
          onPress={() => void openPicker().then(fillForm, showFailure)}
          testID="action-pickContact"
          title={t("contact.pick")}
          variant="action"
        />
      </Rows>
      {isDenied ? (
        <Banner
          detail={t("inventory.notify.openSettings")}
          message={t("contact.denied")}
          onPress={() => void Linking.openSettings()}
          testID="action-openSettings"
          tone="warning"
        />
      ) : null}
    </>
  );
}
