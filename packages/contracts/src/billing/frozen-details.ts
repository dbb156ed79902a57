import { isCompanyClient } from "../clients/company";
import type { Client } from "../clients/records";
import type { Business, Party } from "../settings/records";
import type { FrozenDetails, Invoice } from "./records";

export const NOT_FROZEN: FrozenDetails = {
  letterheadId: null,
  issuedBy: null,
  issuedTo: null,
  isIssuedToCompany: null,
  issuedJob: null,
};

export type Recipient = Pick<Client, keyof Party | "isCompany">;
export type PrintedJob = NonNullable<FrozenDetails["issuedJob"]>;

export const copyRecipient = (
  client: Recipient,
): Pick<FrozenDetails, "issuedTo" | "isIssuedToCompany"> => {
  const { name, address, phone, email, taxNumber } = client;
  return {
    issuedTo: { name, address, phone, email, taxNumber },
    isIssuedToCompany: isCompanyClient(client),
  };
};

/** Only a final invoice prints the signature for the finished work. */
export const copyJob = (job: PrintedJob | null, isFinal: boolean): FrozenDetails["issuedJob"] =>
  job && {
    clientId: job.clientId,
    title: job.title,
    siteAddress: job.siteAddress,
    signature: isFinal ? job.signature : null,
  };

/** A business with no name is not copied, so that the document takes its first details. */
export const copyBusiness = (business: Business): FrozenDetails["issuedBy"] =>
  business.name === null ? null : business;

/** Money has changed hands in the invoice's currency, so taking today's details leaves that currency. */
export const isCurrencyFixed = ({ paidAmount }: Pick<Invoice, "paidAmount">): boolean =>
  paidAmount > 0;
