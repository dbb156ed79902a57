import { ClientInput } from "@panetally/contracts/clients/inputs";
import type { ColumnRole } from "@panetally/contracts/imports/columns";
import type { Language } from "@panetally/contracts/languages";
import { createValidator } from "@panetally/contracts/validation";
import type { Localizer } from "@panetally/i18n/localizer";

import { findNameProblem, toRowResult, type RowReader } from "./row-problems";
import { collapseSpaces, getCellText, type ImportTable } from "./table";

/** Google Contacts puts this between several values in one cell. */
export const VALUE_SEPARATOR = " ::: ";

const FAMILY_FIRST_SCRIPT = /^[\u3040-\u9fff\uac00-\ud7a3]/;
// What Excel writes into a CSV file for a long number: 4.47701E+11.
const ROUNDED_NUMBER = /^\d(?:[.,]\d+)?E\+\d+$/i;
const PLACEHOLDER = /^(?:[\p{Pd}.?]+|n\/?a)$/iu;

const isWithinWords = (part: string, whole: string): boolean =>
  ` ${whole.replaceAll(",", " ")} `.includes(` ${part} `);

/** Beside a given name, a column headed "name" holds the family name, and the reverse, unless it holds both. */
function composeName(
  name: string,
  givenName: string,
  familyName: string,
  language: Language,
): string {
  const isFamilyFirst = language === "vi" || FAMILY_FIRST_SCRIPT.test(familyName || givenName);
  const isNameWhole = givenName !== "" && familyName !== "";
  if (name !== "" && (isNameWhole || isWithinWords(givenName || familyName, name))) return name;
  const parts = [givenName, name, familyName].filter(Boolean);
  return (isFamilyFirst ? parts.reverse() : parts).join(" ");
}

/** A file can hold an address both whole and in parts. */
const composeAddress = (parts: ReadonlyArray<string>): string =>
  parts
    .filter(
      (part, index) =>
        !parts
          .slice(0, index)
          .some((earlier) =>
            isWithinWords(part.replaceAll(",", " "), earlier.replace(/\s+/g, " ")),
          ),
    )
    .join(", ");

const MAX_PHONES = 3;

/** What a client has no field for, such as a second email, goes into its notes. */
export function createClientRowReader(
  { roles }: ImportTable,
  { language }: Localizer,
): RowReader<ClientInput> {
  const validate = createValidator(ClientInput);
  return ({ cells }) => {
    const listTexts = (role: ColumnRole) =>
      cells.flatMap((cell, index) =>
        roles[index] === role && getCellText(cell) ? [getCellText(cell)] : [],
      );
    const listValues = (role: ColumnRole) =>
      [...new Set(listTexts(role).flatMap((text) => text.split(VALUE_SEPARATOR)))].filter(
        (text) => !PLACEHOLDER.test(text),
      );
    const getWords = (role: ColumnRole) => collapseSpaces(listTexts(role).join(" "));
    const company = getWords("company");
    const name =
      composeName(getWords("name"), getWords("givenName"), getWords("familyName"), language) ||
      company;
    const nameProblem = findNameProblem(name);
    if (nameProblem !== null) return { ok: false, name, problem: nameProblem };
    const phones = listValues("phone");
    const roundedPhone = phones.find((phone) => ROUNDED_NUMBER.test(phone));
    if (roundedPhone !== undefined)
      return { ok: false, name, problem: { code: "roundedPhone", text: roundedPhone } };
    const [email = "", ...otherEmails] = listValues("email")
      .flatMap((text) => text.split(/\s*[,;]\s*/))
      .filter(Boolean);
    const extras = [
      ...(company === "" || company === name ? [] : [company]),
      ...phones.slice(MAX_PHONES),
      ...otherEmails,
    ];
    const texts = {
      name,
      phone: phones.slice(0, MAX_PHONES).join(" / "),
      email,
      address: composeAddress(listTexts("address")),
      taxNumber: getWords("taxNumber"),
      notes: [...listTexts("notes"), ...extras].join("\n"),
    };
    return toRowResult(validate({ ...texts, id: null, documentLanguage: null }), texts);
  };
}
