import type { Client } from "../clients/records";
import type { Business, Party } from "../settings/records";
import type { Invoice } from "./records";

type Frozen = Pick<Invoice, "issuedBy" | "issuedTo">;

export type Parties = { readonly from: Business; readonly to: Party };

export const NOT_FROZEN: Frozen = { issuedBy: null, issuedTo: null };

const partyOf = ({ name, address, phone, email, taxNumber }: Client): Party => ({
  name,
  address,
  phone,
  email,
  taxNumber,
});

/** A business with no name yet is left open, so that the invoice takes its details once set. */
export const frozenDetails = (client: Client, business: Business): Frozen => ({
  issuedBy: business.name === null ? null : business,
  issuedTo: partyOf(client),
});

/** Whom a document names: the frozen details, else the current ones. */
export const partiesOf = (frozen: Frozen, client: Client, business: Business): Parties => ({
  from: frozen.issuedBy ?? business,
  to: frozen.issuedTo ?? partyOf(client),
});
