import type { Invoice } from "@panetally/contracts/billing/records";
import type { Day } from "@panetally/contracts/days";
import type { Business, Party } from "@panetally/contracts/settings/records";
import type { Localizer } from "@panetally/i18n/localizer";
import * as Struct from "effect/Struct";

import type { DocumentSources } from "./sources";

/** On a screen, the value's test id is `figure-<key>`. */
export type Labelled = {
  readonly key: string;
  readonly label: string;
  readonly value: string;
  readonly note?: string;
};

export type PartyView = {
  readonly name: string | null;
  /** Address, phone, email and tax number, where given. */
  readonly details: ReadonlyArray<string>;
};

type PartiesView = {
  readonly from: PartyView;
  readonly to: PartyView;
  readonly job: { readonly title: string; readonly site: string | null } | null;
};

/** What every document has, as finished text. */
export type PageView = PartiesView & {
  /** "Invoice" */
  readonly title: string;
  /** Printed under the title. */
  readonly number: string;
  /** "Invoice INV-0001" */
  readonly name: string;
  readonly toLabel: string;
  /** The dates, and any other short facts. */
  readonly facts: ReadonlyArray<Labelled>;
  /** The amount that matters to the client: "Amount due". */
  readonly headline: Labelled;
  /** The steps to the total. */
  readonly breakdown: ReadonlyArray<Labelled>;
  readonly total: Labelled;
  /** The tax in the total, and what has been settled of it. */
  readonly afterTotal: ReadonlyArray<Labelled>;
  readonly remarks: ReadonlyArray<Labelled>;
};

/** A column of text, then columns of figures. */
export type TableView = {
  readonly headings: ReadonlyArray<string>;
  readonly rows: ReadonlyArray<{
    readonly text: string;
    readonly details: ReadonlyArray<string>;
    readonly figures: ReadonlyArray<string>;
  }>;
};

export type TabularView = PageView & { readonly table: TableView };

function createPartyView(
  { name, address, phone, email, taxNumber }: Party,
  { t }: Localizer,
): PartyView {
  const taxLine = taxNumber === null ? null : t("document.taxNumber", { number: taxNumber });
  return { name, details: [address, phone, email, taxLine].filter((detail) => detail !== null) };
}

// Japanese and Korean give a company another honorific than a person.
const COMPANY_FORM = /会社|회사|\([株有주]\)/;

const formatAddressee = (name: string, { t }: Localizer): string =>
  t(
    COMPANY_FORM.test(name.normalize("NFKC")) ? "document.companyRecipient" : "document.recipient",
    { name },
  );

type Parties = Pick<DocumentSources, "job"> & {
  readonly business: Business;
  readonly recipient: Party;
};

/** The details that are frozen on `document`, and the current ones where none are. */
export const getParties = (
  { client, job, settings }: DocumentSources,
  document?: Pick<Invoice, "issuedBy" | "issuedTo">,
): Parties => ({
  business: document?.issuedBy ?? settings.business,
  recipient: document?.issuedTo ?? client,
  job,
});

export const createPartiesView = (
  { business, recipient, job }: Parties,
  localizer: Localizer,
): PartiesView => ({
  from: createPartyView(business, localizer),
  to: createPartyView(
    { ...recipient, name: recipient.name && formatAddressee(recipient.name, localizer) },
    localizer,
  ),
  job: job && {
    title: job.title,
    site:
      job.siteAddress === null ? null : localizer.t("document.site", { address: job.siteAddress }),
  },
});

type DateKey = "issueDate" | "dueDate" | "validUntil" | "paidAt";

/** Omits a day that is null. */
export const listDates = (
  days: Partial<Record<DateKey, Day | null>>,
  { t, format }: Localizer,
): ReadonlyArray<Labelled> =>
  Struct.keys(days).flatMap((key) => {
    const day = days[key];
    return day ? [{ key, label: t(`document.${key}`), value: format.day(day) }] : [];
  });

/** Omits a text that is null. */
export const listRemarks = (
  texts: Partial<Record<"note" | "payment", string | null>>,
  { t }: Localizer,
): ReadonlyArray<Labelled> =>
  Struct.keys(texts).flatMap((key) => {
    const value = texts[key];
    return value ? [{ key, label: t(`document.${key}`), value }] : [];
  });
