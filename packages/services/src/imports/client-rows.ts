import { ClientInput } from "@panetally/contracts/clients/inputs";
import type { ColumnRole, ColumnRoles } from "@panetally/contracts/imports/columns";
import type { Language } from "@panetally/contracts/languages";
import { restorePhonePrefix } from "@panetally/contracts/phone-numbers";
import { createValidator } from "@panetally/contracts/validation";
import type { Localizer } from "@panetally/i18n/localizer";
import { isMobileHeading } from "@panetally/i18n/match-heading";

import { listAddresses } from "./client-address";
import { findNameProblem, toRowResult, type RowReader } from "./row-problems";
import {
  collapseSpaces,
  getCellText,
  isFormulaError,
  splitValues,
  type ImportCell,
  type ImportRow,
  type ImportTable,
} from "./table";

const FAMILY_FIRST_SCRIPT = /^[\u3040-\u9fff\uac00-\ud7a3]/;
// What Excel writes into a CSV file for a long number: 4.47701E+11.
const ROUNDED_NUMBER = /^\d(?:[.,]\d+)?E\+\d+$/i;
const PLACEHOLDER = /^(?:[\p{Pd}.?]+|n\/?a|none|null)$/iu;
const MAX_PHONES = 3;

type NameParts = {
  readonly name: string;
  readonly givenNames: ReadonlyArray<string>;
  readonly familyName: string;
};

/** Beside only a given name's column, one headed "name" holds the family name, and the reverse. */
function composeName(
  { name, givenNames, familyName }: NameParts,
  roles: ColumnRoles,
  language: Language,
): string {
  const hasBothParts = roles.includes("givenName") && roles.includes("familyName");
  const otherPart = givenNames[0] ?? familyName;
  if (name !== "" && (hasBothParts || ` ${name.replaceAll(",", " ")} `.includes(` ${otherPart} `)))
    return name;
  const parts = [...givenNames, name, familyName].filter(Boolean);
  const isVietnamese = language === "vi" && /[^ -~]/.test(parts.join(""));
  return (isVietnamese || FAMILY_FIRST_SCRIPT.test(otherPart) ? parts.reverse() : parts).join(" ");
}

/** Without the guards that make a spreadsheet keep a value as text: '+44 and ="077". */
function readCellText(cell: ImportCell | undefined): string {
  const text = getCellText(cell).replace(/^'(?=[+=@\d-])|^="(.*)"$/, "$1");
  return isFormulaError(text) ? "" : text;
}

/** What a client has no field for, such as a second email, goes into its notes. */
export function createClientRowReader(
  { roles, rows, hasHeadings }: ImportTable,
  { language, region }: Localizer,
): RowReader<ClientInput> {
  const validate = createValidator(ClientInput);
  const columns = roles.flatMap((role, index) =>
    role === null
      ? []
      : [{ role, index, heading: hasHeadings ? getCellText(rows[0]?.cells[index]) : "" }],
  );
  // A message goes to the first number, so a mobile comes first.
  const phoneColumns = columns
    .filter(({ role }) => role === "phone")
    .sort(
      (first, second) =>
        Number(isMobileHeading(second.heading)) - Number(isMobileHeading(first.heading)),
    );

  const omitPlaceholders = (texts: ReadonlyArray<string>) =>
    [...new Set(texts)].filter((text) => text !== "" && !PLACEHOLDER.test(text));

  function listPhones({ cells }: ImportRow): ReadonlyArray<string> {
    const phones = phoneColumns.flatMap(({ index }) => {
      const text = readCellText(cells[index]);
      if (!/^[1-9]\d+$/.test(text)) return splitValues(text);
      // A spreadsheet drops the leading 0 or + of a number, and so does the CSV file that it saves.
      const restored = restorePhonePrefix(text, region);
      return [typeof cells[index] === "number" || /^[(]?[0+]/.test(restored) ? restored : text];
    });
    return omitPlaceholders(phones);
  }

  return (row) => {
    const listParts = (role: ColumnRole) =>
      columns.flatMap((column) => {
        const text = column.role === role ? readCellText(row.cells[column.index]) : "";
        return text === "" ? [] : [{ heading: column.heading, text }];
      });
    const listTexts = (role: ColumnRole) => listParts(role).map(({ text }) => text);
    const getWords = (role: ColumnRole) => collapseSpaces(listTexts(role).join(" "));
    const company = getWords("company");
    const nameParts = {
      name: getWords("name"),
      givenNames: listTexts("givenName").map(collapseSpaces),
      familyName: getWords("familyName"),
    };
    const name = composeName(nameParts, roles, language) || company;
    const nameProblem = findNameProblem(name);
    if (nameProblem !== null) return { ok: false, name, problem: nameProblem };
    const phones = listPhones(row);
    const roundedPhone = phones.find((phone) => ROUNDED_NUMBER.test(phone));
    if (roundedPhone !== undefined)
      return { ok: false, name, problem: { code: "roundedPhone", text: roundedPhone } };
    const emails = listTexts("email").flatMap((text) =>
      text.split(/[,;\n]| \/ |:::/).map((part) => part.trim()),
    );
    const [email = "", ...otherEmails] = omitPlaceholders(emails);
    const [address = "", ...otherAddresses] = new Set(listAddresses(listParts("address")));
    const extras = [
      company === name ? "" : company,
      ...phones.slice(MAX_PHONES),
      ...otherEmails,
      ...otherAddresses,
    ];
    const texts = {
      name,
      phone: phones.slice(0, MAX_PHONES).join(" / "),
      email,
      address,
      taxNumber: getWords("taxNumber"),
      notes: [...listTexts("notes"), ...extras].filter(Boolean).join("\n"),
    };
    return toRowResult(
      validate({ ...texts, id: null, documentLanguage: null, isCompany: null }),
      texts,
    );
  };
}
