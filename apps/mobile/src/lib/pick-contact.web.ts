import type * as Phone from "./pick-contact";

export type PickedContact = Phone.PickedContact;

export const pickContact: typeof Phone.pickContact = null;
