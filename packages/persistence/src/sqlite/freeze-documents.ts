import type { LetterheadId } from "@panetally/contracts/ids";
import type { Language } from "@panetally/contracts/languages";
import type { Business } from "@panetally/contracts/settings/records";

import type { Connection } from "../connection";

export type LegacyFreeze = {
  /** For a client without a document language. */
  readonly appLanguage: Language;
  readonly letterheadIds: Readonly<Partial<Record<Language, LetterheadId>>>;
  /** For a document that has no copy of the business. */
  readonly business: Business | null;
};

const LETTERHEAD_ID =
  "(SELECT letterhead_ids FROM input) ->> coalesce(client.document_language, (SELECT app_language FROM input))";
const RECIPIENT = `json_object(
  'name', client.name, 'address', client.address, 'phone', client.phone, 'email', client.email, 'taxNumber', client.tax_number
)`;
const JOB =
  "json_object('title', job.title, 'siteAddress', job.site_address, 'signature', NULL, 'clientId', job.client_id)";

const createAssignments = (tableName: string): string => `
  letterhead_id = ${LETTERHEAD_ID},
  issued_by = coalesce(${tableName}.issued_by, (SELECT business FROM input)),
  issued_to = coalesce(${tableName}.issued_to, ${RECIPIENT}),
  issued_job = iif(job.id IS NULL, NULL, ${JOB})`;

const STATEMENTS = [
  `UPDATE quotes SET ${createAssignments("quotes")}
   FROM jobs AS job JOIN clients AS client ON client.id = job.client_id
   WHERE job.id = quotes.job_id AND quotes.status <> 'draft' AND quotes.letterhead_id IS NULL`,

  `UPDATE quote_revisions SET content = json_set(content,
     '$.letterheadId', ${LETTERHEAD_ID}, '$.issuedBy', json((SELECT business FROM input)), '$.issuedTo', ${RECIPIENT}, '$.issuedJob', ${JOB})
   FROM quotes AS quote JOIN jobs AS job ON job.id = quote.job_id JOIN clients AS client ON client.id = job.client_id
   WHERE quote.id = quote_revisions.quote_id AND json_valid(content) AND content ->> 'letterheadId' IS NULL`,

  `UPDATE invoices SET ${createAssignments("invoices")}
   FROM invoices AS invoice JOIN clients AS client ON client.id = invoice.client_id LEFT JOIN jobs AS job ON job.id = invoice.job_id
   WHERE invoice.seq = invoices.seq AND invoices.status <> 'draft' AND invoices.letterhead_id IS NULL`,

  `UPDATE credit_notes SET ${createAssignments("credit_notes")}
   FROM invoices AS invoice JOIN clients AS client ON client.id = invoice.client_id LEFT JOIN jobs AS job ON job.id = invoice.job_id
   WHERE invoice.id = credit_notes.invoice_id AND credit_notes.letterhead_id IS NULL`,
];

/** Gives each issued document without a letterhead a copy of what it prints now. Call inside a transaction. */
export async function freezeLegacyDocuments(
  connection: Connection,
  { appLanguage, letterheadIds, business }: LegacyFreeze,
): Promise<void> {
  const values = [JSON.stringify(letterheadIds), appLanguage, business && JSON.stringify(business)];
  const parameters = "WITH input (letterhead_ids, app_language, business) AS (VALUES (?, ?, ?))";
  for (const statement of STATEMENTS) await connection.run(`${parameters} ${statement}`, values);
}
