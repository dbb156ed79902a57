import type { Client } from "@panetally/contracts/clients/records";
import type { Timestamp } from "@panetally/contracts/days";
import { fold } from "@panetally/contracts/search";
import type { Business } from "@panetally/contracts/settings/records";

import { nth, type Chance } from "./chance";

export const BUSINESS: Business = {
  name: "Sample Glass & Aluminum",
  address: "14 Workshop Lane\nExampleton",
  phone: "(202) 555-0100",
  email: "office@example.com",
  taxNumber: "00-0000000",
  taxName: "Sales tax",
  paymentInstructions: "Transfer to Example Bank, account 000 123 456. Quote the invoice number.",
};

// The two lengths share no factor, so every pair comes up before any repeats.
const PLACES =
  "Alder Bayside Cedar Dockside Elmwood Fairview Granite Harbor Ivy Juniper Kestrel Lakeside Maple Northgate Orchard Pinecrest Quarry Riverbend Summit Tidewater Union Willow Yarrow".split(
    " ",
  );
const PREMISES =
  "House,Café,Cottage,Dental,Apartments,Builders,Farmhouse,Bakery,Bungalow,Hotel,Lodge,Pharmacy,Villa,Fitness,Townhouse,School,Cabin".split(
    ",",
  );
const DISTRICTS = ["", " East", " West", " Central", " Old Town", " Uptown"];
const STREETS = ["Oak Street", "Mill Road", "Park Way", "Hill Lane", "Bay Road"];
const NOTES = [
  "Call before coming. Park at the back.",
  "Prefers mornings.",
  "Wants a purchase order number on each invoice.",
  "Dog in the yard: use the side gate.",
];

/** `PREMISES` alternates between homes and businesses. */
const HOMES = PREMISES.filter((_, index) => index % 2 === 0);

export const isHome = ({ name }: Client): boolean => HOMES.some((home) => name.includes(home));

export const sampleClient = (chance: Chance, index: number, createdAt: Timestamp): Client => {
  const district = nth(DISTRICTS, Math.floor(index / (PLACES.length * PREMISES.length)));
  const name = `${nth(PLACES, index)} ${nth(PREMISES, index)}${district}`;
  return {
    id: chance.id(),
    name,
    phone: `(${chance.between(201, 219)}) 555-0${chance.between(101, 199)}`,
    email: chance.oneIn(6) ? null : `${fold(name).replaceAll(" ", ".")}@example.com`,
    address: `${chance.between(1, 240)} ${chance.pick(STREETS)}\nExampleton`,
    notes: chance.oneIn(4) ? chance.pick(NOTES) : null,
    taxNumber: null,
    documentLanguage: null,
    isCompany: null,
    createdAt,
    updatedAt: createdAt,
  };
};
