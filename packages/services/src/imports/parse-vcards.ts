import { COLUMN_ROLES } from "@panetally/contracts/imports/columns";
import { ImportFileError, MAX_IMPORT_ROWS } from "@panetally/contracts/imports/errors";
import VCard from "vcf";

import { VALUE_SEPARATOR, type ImportRow, type ImportTable } from "./table";

const CARD_START = /^BEGIN:VCARD/gim;
const QUOTED_PRINTABLE_LINE = /^([^:\n]*QUOTED-PRINTABLE[^:\n]*:)((?:.*=\n)*.*)/gim;

// The library ends a property's name at the first colon, even one inside these.
const QUOTED_PARAMETER = /;(?:LABEL|GEO|TZ)="[^"]*"/gi;

export const isVCardText = (text: string): boolean => /^\s*BEGIN:VCARD/i.test(text);

/** Android exports version 2.1, whose encoding the library leaves as it is. Throws unless the bytes are UTF-8. */
const decodeQuotedPrintable = (card: string): string =>
  card.replace(QUOTED_PRINTABLE_LINE, (_, name: string, value: string) => {
    const percentEncoded = value
      .replaceAll("=\n", "")
      .replaceAll("%", "%25")
      .replace(/=(?=[\dA-F]{2})/gi, "%");
    return name + decodeURIComponent(percentEncoded).replace(/\r\n?|\n/g, "\\n");
  });

const unescapeText = (text: string): string =>
  text.replace(/\\([\\,;:n])/gi, (_, character: string) =>
    /n/i.test(character) ? "\n" : character,
  );

const splitComponents = (value = ""): ReadonlyArray<string> =>
  value.split(/(?<!\\);/).map(unescapeText);

/** Mobiles first, and no fax or pager. */
function listPhones(properties: ReadonlyArray<VCard.Property>): ReadonlyArray<string> {
  return properties
    .filter((property) => !property.is("fax") && !property.is("pager"))
    .sort((first, second) => Number(second.is("cell")) - Number(first.is("cell")))
    .map((property) => unescapeText(property.valueOf() || "").replace(/^tel:/, ""));
}

/** In the order of `COLUMN_ROLES.client`. Throws for a malformed card. */
function parseCard(text: string): ReadonlyArray<string> {
  const { data } = new VCard().parse(
    decodeQuotedPrintable(text).replace(QUOTED_PARAMETER, "").replaceAll("\n", "\r\n"),
  );
  const listValues = (name: string) =>
    [data[name] ?? []].flat().flatMap((property) => property.valueOf() || []);
  const fullName = unescapeText(listValues("fn")[0] ?? "");
  const [familyName = "", givenName = ""] =
    fullName === "" ? splitComponents(listValues("n")[0]) : [];
  const addresses = listValues("adr").map((value) =>
    splitComponents(value).filter(Boolean).join(", "),
  );
  const cells = {
    name: fullName,
    givenName,
    familyName,
    company: splitComponents(listValues("org")[0])[0] ?? "",
    phone: listPhones([data.tel ?? []].flat()).join(VALUE_SEPARATOR),
    email: listValues("email").join(VALUE_SEPARATOR),
    address: addresses[0] ?? "",
    taxNumber: "",
    notes: [...listValues("note").map(unescapeText), ...addresses.slice(1)].join("\n"),
  };
  return COLUMN_ROLES.client.map((role) => cells[role]);
}

function createCardRow(text: string, index: number): ImportRow {
  try {
    return { number: index + 1, cells: parseCard(text) };
  } catch {
    return { number: index + 1, cells: [], isUnreadable: true };
  }
}

/** `text` ends its lines with LF. Throws an `ImportFileError`. */
export function parseVCards(text: string): ImportTable {
  const cards = text.trim().split(CARD_START).slice(1);
  if (cards.length > MAX_IMPORT_ROWS) throw new ImportFileError({ reason: "tooManyRows" });
  const rows = cards.map((card, index) => createCardRow(`BEGIN:VCARD${card}`, index));
  return {
    kind: "client",
    source: "contacts",
    rows,
    hasHeadings: false,
    roles: COLUMN_ROLES.client,
  };
}
