import { getAddressGroup } from "@panetally/i18n/match-heading";

import { collapseSpaces, splitValues } from "./table";

export type AddressPart = { readonly heading: string; readonly text: string };

const toWords = (text: string): string => ` ${collapseSpaces(text.replaceAll(",", " ")).trim()} `;

/** A file can hold an address both whole and in parts. Only a whole one has a comma or a line break. */
function joinParts(parts: ReadonlyArray<string>): string {
  const [whole = ""] = parts;
  const repeatsWhole = (part: string) =>
    /[,\n]/.test(whole) && toWords(whole).includes(toWords(part));
  return parts.filter((part, index) => index === 0 || !repeatsWhole(part)).join(", ");
}

/** Each address in a row, such as a business one and a home one, in the order of their columns. */
export function listAddresses(parts: ReadonlyArray<AddressPart>): ReadonlyArray<string> {
  const partsByAddress = new Map<string, Array<string>>();
  for (const { heading, text } of parts) {
    splitValues(text).forEach((value, index) => {
      const key = `${getAddressGroup(heading)} ${index}`;
      if (value !== "") partsByAddress.set(key, [...(partsByAddress.get(key) ?? []), value]);
    });
  }
  return [...partsByAddress.values()].map(joinParts);
}
