import { calculateTotals } from "@panetally/contracts/billing/totals";
import type { Day } from "@panetally/contracts/days";
import { calculateInvoiceFigures } from "@panetally/contracts/payments/ledger";
import type { Localizer } from "@panetally/i18n/localizer";
import { formatVisitTiming, formatVisitTitle } from "@panetally/i18n/visit-text";

import type { VisitSources } from "../visits/calendar-file";
import {
  documentLocalizer,
  type DocumentSources,
  type InRegion,
  type InvoiceSources,
  type QuoteSources,
} from "./sources";
import { formatQuoteNumber } from "./view";

export type Reminder = { readonly title: string; readonly text: string };

function composeMessage(
  { client, settings }: Omit<DocumentSources, "job">,
  paragraphs: ReadonlyArray<string>,
  { t }: Localizer,
): string {
  const { name } = settings.business;
  return [
    t("document.reminder.greeting", { name: client.name }),
    ...paragraphs,
    name === null ? t("document.reminder.thanks") : t("document.reminder.signedThanks", { name }),
  ].join("\n\n");
}

/** Uses today's details, not the frozen ones, so that the money goes to the account now in use. */
export function createInvoiceReminder(sources: InRegion<Omit<InvoiceSources, "job">>): Reminder {
  const { invoice, settings } = sources;
  const instructions = settings.business.paymentInstructions;
  const localizer = documentLocalizer(sources);
  const { t, format } = localizer;
  const { total, balance } = calculateInvoiceFigures(invoice);
  const debt = {
    number: invoice.number,
    amount: format.money(balance),
    date: format.day(invoice.dueDate),
  };
  const timing = invoice.status === "overdue" ? "overdue" : "due";
  const paragraphs = [
    balance === total
      ? t(`document.reminder.${timing}`, debt)
      : t(`document.reminder.${timing}Balance`, debt),
    ...(instructions === null ? [] : [t("document.reminder.howToPay", { instructions })]),
  ];
  return {
    title: t("document.reminder.title", { number: invoice.number }),
    text: composeMessage(sources, paragraphs, localizer),
  };
}

/** Asks for an answer to a sent quote. */
export function createQuoteReminder(sources: InRegion<QuoteSources>, today: Day): Reminder {
  const { quote } = sources;
  const localizer = documentLocalizer(sources);
  const { t, format } = localizer;
  const number = formatQuoteNumber(quote, localizer);
  const paragraphs = [
    t("document.reminder.quote", {
      number,
      amount: format.money(calculateTotals(quote).total),
      date: format.day(quote.issueDate),
    }),
    ...(quote.validUntil < today
      ? []
      : [t("document.reminder.quoteValid", { date: format.day(quote.validUntil) })]),
  ];
  return {
    title: t("document.quoteName", { number }),
    text: composeMessage(sources, paragraphs, localizer),
  };
}

/** Confirms a visit. Its note is the installer's own, and stays out. */
export function createVisitConfirmation(
  sources: InRegion<VisitSources & Pick<DocumentSources, "settings">>,
): Reminder {
  const { visit, job, client } = sources;
  const localizer = documentLocalizer(sources);
  const { t } = localizer;
  const title = formatVisitTitle(visit, job, localizer);
  const details = [title, formatVisitTiming(visit, localizer), job.siteAddress ?? client.address];
  const paragraphs = [
    t("document.visit.confirmation"),
    details.filter(Boolean).join("\n"),
    t("document.visit.reschedule"),
  ];
  return { title, text: composeMessage(sources, paragraphs, localizer) };
}

/** The opening of a message that the user goes on to write. */
export function createGreeting(sources: InRegion<Omit<DocumentSources, "job">>): Reminder {
  const { name } = sources.client;
  return {
    title: name,
    text: `${documentLocalizer(sources).t("document.reminder.greeting", { name })}\n\n`,
  };
}
