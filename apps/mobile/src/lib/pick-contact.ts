import { Contact, ContactField, requestPermissionsAsync } from "expo-contacts";

export type PickedContact = Readonly<Record<"name" | "phone" | "email" | "address", string>>;

type ContactPicker = () => Promise<PickedContact | "denied" | "cancelled">;

/** Null where the platform has no address book. */
export const pickContact: ContactPicker | null = async () => {
  // The picker returns only an id, and reading its details needs the permission.
  if (!(await requestPermissionsAsync()).granted) return "denied";
  const contact = await Contact.presentPicker();
  if (contact === null) return "cancelled";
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
};
