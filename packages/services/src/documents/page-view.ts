import type { Day } from "@panetally/contracts/days";
import type { Branding } from "@panetally/contracts/documents/branding";
import type { DocumentExtras, DocumentPhoto } from "@panetally/contracts/documents/extras";
import type { Signature } from "@panetally/contracts/documents/signature";
import type { Money } from "@panetally/contracts/numbers";
import type { Party } from "@panetally/contracts/settings/records";
import type { Localizer } from "@panetally/i18n/localizer";
import * as Struct from "effect/Struct";

import type { PageSetup } from "./page-setup";
import type { SizeView } from "./size-views";

/** On a screen, the value's test id is `figure-<key>`. */
export type Labelled = {
  readonly key: string;
  readonly label: string;
  readonly value: string;
  readonly note?: string;
};

export type PartyView = {
  readonly name: string | null;
  /** Address, phone, email and registration numbers, where given. */
  readonly details: ReadonlyArray<string>;
};

type PartiesView = {
  readonly setup: PageSetup;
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
  /** The work date, the client's reference and the user's own fields. */
  readonly references?: ReadonlyArray<Labelled>;
  /** The amount that matters to the client: "Amount due". */
  readonly headline: Labelled;
  /** The steps to the total. */
  readonly breakdown: ReadonlyArray<Labelled>;
  readonly total: Labelled;
  /** The total, for the amount in words. */
  readonly totalAmount?: Money;
  /** What a payment code asks for. */
  readonly amountToPay?: Money;
  /** The tax in the total, and what has been settled of it. */
  readonly afterTotal: ReadonlyArray<Labelled>;
  readonly remarks: ReadonlyArray<Labelled>;
  /** With no signature, it is a box to sign. */
  readonly signOff?: { readonly heading: string; readonly signature: Signature | null };
  readonly photos?: ReadonlyArray<DocumentPhoto>;
};

/** A column of text, then columns of figures. */
export type TableView = {
  readonly headings: ReadonlyArray<string>;
  readonly rows: ReadonlyArray<{
    readonly text: string;
    readonly details: ReadonlyArray<string>;
    readonly figures: ReadonlyArray<string>;
    /** Drawn side by side under the row. */
    readonly drawings?: ReadonlyArray<SizeView>;
  }>;
};

export type TabularView = PageView & { readonly table: TableView };

export function createPartyView(
  { name, address, phone, email, taxNumber }: Party,
  { taxNumberLabel, registrations }: Pick<Branding, "taxNumberLabel" | "registrations">,
  { t }: Localizer,
): PartyView {
  const numbers = [{ label: taxNumberLabel, value: taxNumber }, ...registrations].map(
    ({ label, value }) => {
      if (value === null) return null;
      return label === null
        ? t("document.taxNumber", { number: value })
        : t("common.labelled", { label, value });
    },
  );
  return { name, details: [address, phone, email, ...numbers].filter((detail) => detail !== null) };
}

export function createPartiesView(setup: PageSetup, localizer: Localizer): PartiesView {
  const { t } = localizer;
  const { business, recipient, job, branding } = setup;
  const addressee =
    recipient.name &&
    t(recipient.isCompany ? "document.companyRecipient" : "document.recipient", {
      name: recipient.name,
    });
  return {
    setup,
    from: createPartyView(business, branding, localizer),
    to: createPartyView(
      { ...recipient, name: addressee },
      { ...branding, registrations: [] },
      localizer,
    ),
    job: job && {
      title: job.title,
      site: job.siteAddress === null ? null : t("document.site", { address: job.siteAddress }),
    },
  };
}

type DateKey = "issueDate" | "dueDate" | "validUntil" | "paidAt" | "workDate";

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
  texts: Partial<Record<"note" | "payment" | "terms" | "reference", string | null>>,
  { t }: Localizer,
): ReadonlyArray<Labelled> =>
  Struct.keys(texts).flatMap((key) => {
    const value = texts[key];
    return value ? [{ key, label: t(`document.${key}`), value }] : [];
  });

export const listReferences = (
  { workDate, reference, extraFields }: DocumentExtras,
  localizer: Localizer,
): ReadonlyArray<Labelled> => [
  ...listDates({ workDate }, localizer),
  ...listRemarks({ reference }, localizer),
  ...extraFields.flatMap(({ label, value }, index) =>
    value === null ? [] : [{ key: `extraField${index + 1}`, label, value }],
  ),
];
