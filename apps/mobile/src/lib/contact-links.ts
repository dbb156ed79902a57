import { Platform } from "react-native";

/** `number` is digits, with or without a leading `+`. */
export const createCallLink = (number: string): string => `tel:${number}`;

/** Encoded, so that text in an address cannot add a subject or a recipient. */
export const createMailLink = (email: string): string =>
  `mailto:${encodeURIComponent(email.normalize("NFKC")).replace("%40", "@")}`;

export const createSmsLink = (number: string, text: string): string =>
  `sms:${number}${Platform.OS === "ios" ? "&" : "?"}body=${encodeURIComponent(text)}`;

/** `internationalNumber` is in E.164. */
export const createWhatsAppLink = (internationalNumber: string, text: string): string =>
  `whatsapp://send?phone=${internationalNumber.slice(1)}&text=${encodeURIComponent(text)}`;

/** Opens the phone's own map app. */
export function createDirectionsLink(address: string): string {
  // Android reads text in brackets as the label of a pin.
  const query = encodeURIComponent(address.replace(/[()]/g, "").replace(/,?\s*\n\s*/g, ", "));
  return Platform.OS === "ios" ? `maps://?daddr=${query}` : `geo:0,0?q=${query}`;
}
