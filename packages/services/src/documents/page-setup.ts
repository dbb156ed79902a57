import { copyJob } from "@panetally/contracts/billing/frozen-details";
import type { FrozenDetails, Invoice } from "@panetally/contracts/billing/records";
import { calculateTotals } from "@panetally/contracts/billing/totals";
import { isCompanyClient } from "@panetally/contracts/clients/company";
import type { TitleKind } from "@panetally/contracts/documents/constants";
import type { Business, Party, Settings } from "@panetally/contracts/settings/records";
import type { Localizer } from "@panetally/i18n/localizer";

import { hasTaxRate } from "./breakdown";
import type { DocumentSources } from "./sources";

/** All that a page prints around its own figures. */
export type PageSetup = Pick<Settings, "branding" | "pageOptions"> & {
  readonly business: Business;
  readonly recipient: Party & { readonly isCompany: boolean };
  readonly job: FrozenDetails["issuedJob"];
};

/** The details that are frozen on `document`, and the current ones where none are. */
export function getPageSetup(
  { client, job, settings, letterhead }: DocumentSources,
  document?: FrozenDetails & { readonly isFinal?: boolean },
): PageSetup {
  const { branding, pageOptions } = letterhead ?? settings;
  const issuedTo = document?.issuedTo;
  const recipient = issuedTo ? { ...issuedTo, isCompany: document.isIssuedToCompany } : client;
  return {
    branding,
    pageOptions,
    business: document?.issuedBy ?? settings.business,
    recipient: {
      ...recipient,
      isCompany: isCompanyClient({ name: recipient.name ?? "", isCompany: recipient.isCompany }),
    },
    job: document?.letterheadId ? document.issuedJob : copyJob(job, document?.isFinal ?? false),
  };
}

type TitleSource = Pick<PageSetup, "pageOptions">;

/** The business's own title in the localizer's language. */
const findTitle = (
  { pageOptions }: TitleSource,
  kind: TitleKind,
  { language }: Localizer,
): string | undefined =>
  pageOptions.titles.find((title) => title.language === language && title.kind === kind)?.text;

export function getTitle(setup: TitleSource, kind: TitleKind, localizer: Localizer): string {
  const title = findTitle(setup, kind, localizer);
  if (title !== undefined) return title;
  return kind === "taxInvoice"
    ? getTitle(setup, "invoice", localizer)
    : localizer.t(`document.${kind}`);
}

/** `heading` stands at the top of the page, and `name` before the number in its footer and its file name. */
export function getInvoiceTitles(
  setup: TitleSource,
  invoice: Invoice,
  localizer: Localizer,
): { readonly heading: string; readonly name: string } {
  const hasTax = hasTaxRate(calculateTotals(invoice).groups);
  const name = getTitle(setup, hasTax ? "taxInvoice" : "invoice", localizer);
  if (!invoice.isDeposit) return { heading: name, name };
  const depositTitle = findTitle(setup, "depositInvoice", localizer);
  if (depositTitle !== undefined) return { heading: depositTitle, name: depositTitle };
  const isTaxInvoice = hasTax && findTitle(setup, "taxInvoice", localizer) !== undefined;
  return {
    name,
    heading: isTaxInvoice
      ? localizer.t("document.taxDeposit", { title: name })
      : localizer.t("document.depositInvoice"),
  };
}
