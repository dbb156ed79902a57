import { Contact, ContactField, requestPermissionsAsync } from "expo-contacts";

export type PickedContact = Readonly<Record<"name" | "phone" | "email" | "address", string>>;

type ContactPicker = () => Promise<PickedContact | "denied" | "cancelled">;

async function readDetails(contact: Contact): Promise<PickedContact> {
  const { fullName, company, phones, emails, addresses } = await contact.getDetails([
    ContactField.FULL_NAME,
    ContactField.COMPANY,
    ContactField.PHONES,
    ContactField.EMAILS,
    ContactField.ADDRESSES,
  ]);
  const { street, city, state, region, postcode } = addresses?.[0] ?? {};
  return {
    name: fullName || company || "",
    phone: phones?.[0]?.number ?? "",
    email: emails?.[0]?.address ?? "",
    address: [street, [city, state ?? region, postcode].filter(Boolean).join(" ")]
      .filter(Boolean)
      .join("\n"),
  };
}

/** Null where the platform has no address book. */
export const pickContact: ContactPicker | null = async () => {
  // The picker returns only an id, and reading its details needs the permission.
  const { granted, accessPrivileges } = await requestPermissionsAsync();
  if (!granted) return "denied";
  const contact = await Contact.presentPicker();
  if (contact === null) return "cancelled";
  // Under iOS's limited access, the picker also shows the contacts that the app may not read.
  return readDetails(contact).catch((error: unknown) =>
    accessPrivileges === "limited" ? "denied" : Promise.reject(error),
  );
};
