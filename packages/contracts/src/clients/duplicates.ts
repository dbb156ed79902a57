import { findNumberRun } from "../phone-numbers";
import { bareDigits, getAccentedNameKey, getNameKey } from "../search";
import type { Client } from "./records";

type ClientIdentity = Pick<Client, "name" | "phone" | "email" | "address">;

// Every spelling of a number ends in these digits. Under one name they identify it, at a fraction of the cost of parsing it.
const COMPARED_DIGITS = 7;

const getNumberKey = (phone: string | null): string | undefined =>
  bareDigits(findNumberRun(phone ?? "") ?? "").slice(-COMPARED_DIGITS) || undefined;

/** The details that tell two clients of one name apart, most telling first. The last one is the bare name. */
function listIdentityKeys({ name, phone, email, address }: ClientIdentity): ReadonlyArray<string> {
  const nameKey = getNameKey(name);
  const details = [getNumberKey(phone), email && getNameKey(email), address && getNameKey(address)];
  return [
    ...details.filter(Boolean).map((detail) => `${nameKey}\n${detail}`),
    getAccentedNameKey(name),
  ];
}

export type DuplicateIndex<Value> = {
  readonly add: (record: Value) => void;
  readonly has: (record: Value) => boolean;
};

/** A client is a duplicate of one with its name and number. Without a number its email decides, then its address. */
export function createClientIndex(): DuplicateIndex<ClientIdentity> {
  const keys = new Set<string | undefined>();
  return {
    add: (client) => listIdentityKeys(client).forEach((key) => keys.add(key)),
    has: (client) => keys.has(listIdentityKeys(client)[0]),
  };
}

export function hasSameNameAndNumber(first: ClientIdentity, second: ClientIdentity): boolean {
  const numberKey = getNumberKey(first.phone);
  return (
    numberKey !== undefined &&
    numberKey === getNumberKey(second.phone) &&
    getNameKey(first.name) === getNameKey(second.name)
  );
}
