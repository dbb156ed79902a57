import type { Client } from "./records";

// The legal forms in Japanese and Korean company names.
const COMPANY_FORM = /会社|회사|\([株有주]\)/;

/** The user's choice. Until there is one, a name with a legal form in it is a company's. */
export const isCompanyClient = ({ name, isCompany }: Pick<Client, "name" | "isCompany">): boolean =>
  isCompany ?? COMPANY_FORM.test(name.normalize("NFKC"));
