import type { Client } from "../clients/records";
import type { Business } from "../settings/records";
import type { Invoice } from "./records";

type Frozen = Pick<Invoice, "issuedBy" | "issuedTo">;

export const NOT_FROZEN: Frozen = { issuedBy: null, issuedTo: null };

/** A business with no name yet is left open, so that the invoice takes its details once set. */
export const frozenDetails = (
  { name, address, phone, email, taxNumber }: Client,
  business: Business,
): Frozen => ({
  issuedBy: business.name === null ? null : business,
  issuedTo: { name, address, phone, email, taxNumber },
});
