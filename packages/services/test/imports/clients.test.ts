import { assignColumnRole, COLUMN_ROLES, IMPORT_KINDS } from "@panetally/contracts/imports/columns";
import { LANGUAGES } from "@panetally/contracts/languages";
import { createLocalizer } from "@panetally/i18n/localizer";
import { matchHeading } from "@panetally/i18n/match-heading";
import { expect, test } from "vitest";

import { planImport } from "../../src/imports/plan-import";
import { getRoleLabel } from "../../src/imports/row-problems";
import { openImporter } from "../lib/importer";
import { createWorkbook } from "../lib/imports";

const { readInputs, readPlan, readProblems, createPreview, run, localizer } = await openImporter();

const CLEAN = 'Name,Phone,Address\nAna Test,07700 900123,"1 Sample Street, Leeds"\nBo Sample,,\n';

test.each(
  Object.entries({
    "CR line ends": CLEAN.replaceAll("\n", "\r"),
    "a byte-order mark": `\uFEFF${CLEAN}`,
    "a title and export details": `Clients\nExported;2026-03-10\n\n${CLEAN}`,
    "a separator line": `sep=,\n${CLEAN}`,
    "spaces after separators":
      'Name, Phone, Address\nAna Test, 07700 900123, "1 Sample Street, Leeds"\nBo Sample, , \n',
    "reversed columns":
      'Address,Phone,Name\n"1 Sample Street, Leeds",07700 900123,Ana Test\n,,Bo Sample',
    semicolons: "Name;Phone;Address\nAna Test;07700 900123;1 Sample Street, Leeds\nBo Sample;;",
    "repeated headings": `${CLEAN}Name,Phone,Address\n`,
    "a no-break space": CLEAN.replace("Ana Test", "Ana\u00a0Test"),
    "a number that lost its leading 0": CLEAN.replace("07700 900123", "7700900123"),
    "a dash for no phone": CLEAN.replace("Bo Sample,", "Bo Sample,-"),
  }),
)("a file with %s reads as a clean one", async (_name, content) => {
  expect(await readInputs("client", content)).toEqual(await readInputs("client", CLEAN));
});

test("a phone number that has lost no prefix stays as it was written", async () => {
  expect(await readInputs("client", "Name,Phone\nAna Test,123")).toMatchObject([{ phone: "123" }]);
});

test.each([
  ["Prénom,Nom\nJean,Exemple", "Jean Exemple"],
  ["Apellidos,Nombre\nEjemplo Prueba,Juan", "Juan Ejemplo Prueba"],
  ["名,姓\n太郎,見本", "見本 太郎"],
  ["Name,Given Name,Family Name\nDr Ana Test,Ana,Test", "Dr Ana Test"],
  ["Full name,First name\nAna Test,Ana", "Ana Test"],
  ["Customer #,First Name,Last Name\n1001,Ana,Test", "Ana Test"],
  ["Name,First Name,Last Name\nSample Ltd,Ana,", "Sample Ltd"],
  ['Name,Phone\n"Bob" Sample,1', '"Bob" Sample'],
  ["Contact,Client name\nAna Test,Sample Joinery", "Sample Joinery"],
])("the name in %j is %s", async (content, name) => {
  expect(await readInputs("client", content)).toMatchObject([{ name }]);
});

test.each([
  ["Name,Contact\nAna,07700 900123", { phone: "07700 900123" }],
  [
    "Name,Main Phone #s,E-mails\nAna,07700 900123,a@example.com",
    { phone: "07700 900123", email: "a@example.com" },
  ],
  [
    "Name,Business Phone,Business Fax,Tél. mobile\nAna,0113 496 0000,0113 496 0001,07700 900123",
    { phone: "07700 900123 / 0113 496 0000" },
  ],
  ["Name,Phone\nAna,'+447700900123", { phone: "+447700900123" }],
  ['Name,Phone\nAna,="07700900123"', { phone: "07700900123" }],
  ["Name,Phone,Email\nAna,#N/A,none", { phone: null, email: null }],
  ["Name,Street Address,City\nAna,12 York Road,York", { address: "12 York Road, York" }],
  [
    "Name,Business Street,Business City,Home Street,Home City\nAna,1 Mill Road,Leeds,2 Hill Lane,York",
    { address: "1 Mill Road, Leeds", notes: "2 Hill Lane, York" },
  ],
  [
    "Name,Street,City\nAna,1 Mill Road ::: 2 Hill Lane,Leeds ::: York",
    { address: "1 Mill Road, Leeds", notes: "2 Hill Lane, York" },
  ],
  [
    "BEGIN:VCARD\nVERSION:3.0\nFN:Ana\nTEL;type=FAX:1\nTEL:2\nTEL;type=CELL:3\nEND:VCARD",
    { phone: "3 / 2" },
  ],
  [
    'BEGIN:VCARD\nVERSION:4.0\nFN:Ana\nADR;LABEL="Unit: 1":;;1 Mill Road\nEND:VCARD',
    { address: "1 Mill Road" },
  ],
])("%j gives %j", async (content, expected) => {
  expect(await readInputs("client", content)).toMatchObject([expected]);
});

test("a company and a second email are kept in the notes", async () => {
  const content =
    "Name,Company,Email 1,Email 2\nAna Test,Sample Joinery,a@example.com,b@example.com";
  expect(await readInputs("client", content)).toMatchObject([
    { email: "a@example.com", notes: "Sample Joinery\nb@example.com" },
  ]);
});

test("an address that is given whole and in parts is not repeated", async () => {
  const content =
    'Name,Address 1 - Formatted,Address 1 - Street,Address 1 - City\nAna,"1 Mill Road\nLeeds",1 Mill Road,Leeds';
  expect(await readInputs("client", content)).toMatchObject([{ address: "1 Mill Road\nLeeds" }]);
});

test.each([
  ["Name,Email\nAna,at home", "2: Email, “at home”: Enter an email address like name@example.com."],
  [
    "Name,Phone\nAna,4.47701E+11",
    "2: The spreadsheet rounded its phone number to 4.47701E+11. Choose the .xlsx file instead.",
  ],
  [
    "Name,Address\nAna,1 Mill Road, Leeds",
    "2: It has more values than the file has headings. A value may hold a comma.",
  ],
  [`Name,Phone\n${"a".repeat(101)},`, `2: Name, “${"a".repeat(40)}…”: Use at most 100 characters.`],
])("%j is listed with its reason", async (content, expected) => {
  expect(await readProblems("client", content)).toEqual([expected]);
});

test.each([
  ["another number", "Ana Test,07700 900123,\nAna Test,07700 900456,", 2],
  ["another address and no number", "Ana Test,,1 Mill Road\nAna Test,,2 Hill Lane", 2],
  ["other accents", "Hùng,,\nHưng,,", 2],
  ["no details", "Ana Test,07700 900123,\nANA  TEST,,", 1],
])("a namesake with %s makes %i clients", async (_name, rows, expectedCount) => {
  expect(await readInputs("client", `Name,Phone,Address\n${rows}`)).toHaveLength(expectedCount);
});

test("a file without headings imports its first row once the name column is chosen", async () => {
  const { table } = await run(
    createPreview("client", "Ana Test,Mobile,07700 900123\nBo Sample,Mobile,07700 900456"),
  );
  const plan = await run(
    planImport({ ...table, roles: assignColumnRole("client", table.roles, 0, "name") }, localizer),
  );
  expect(plan.added.map(({ input }) => input.name)).toEqual(["Ana Test", "Bo Sample"]);
});

test("a malformed vCard is listed, and the cards around it are read", async () => {
  const createCard = (line: string) => `BEGIN:VCARD\nVERSION:2.1\n${line}\nEND:VCARD\n`;
  const content = [
    "N:Test;Ana",
    "FN;ENCODING=QUOTED-PRINTABLE:K=F6hler",
    "ORG:Sample Joinery;Sales",
  ]
    .map(createCard)
    .join("\n");
  expect(await readPlan("client", content)).toMatchObject({
    added: [{ input: { name: "Ana Test" } }, { input: { name: "Sample Joinery" } }],
    failed: [{ number: 2, problem: { code: "unreadable" } }],
  });
});

test("a workbook's best sheet is read, with the row numbers that it shows", async () => {
  const workbook = createWorkbook(
    [["Read me"]],
    [["Clients"], [], ["Name", "Phone"], ["Ana Test", 7700900123]],
  );
  expect((await readPlan("client", workbook)).added).toMatchObject([
    { number: 4, input: { name: "Ana Test", phone: "07700 900123" } },
  ]);
});

test.each(LANGUAGES)("the app's own labels in %s are known headings", (language) => {
  const labels = createLocalizer({ ...localizer, language });
  const ambiguousRoles = ["givenName", "taxNumber"];
  for (const kind of IMPORT_KINDS)
    for (const role of COLUMN_ROLES[kind].filter(
      (candidate) => !ambiguousRoles.includes(candidate),
    ))
      expect(matchHeading(kind, getRoleLabel(kind, role, labels))?.role).toBe(role);
});
