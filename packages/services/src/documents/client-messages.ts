import { isPastValidity } from "@panetally/contracts/billing/quote-status";
import { calculateTotals } from "@panetally/contracts/billing/totals";
import { isCompanyClient } from "@panetally/contracts/clients/company";
import type { Day } from "@panetally/contracts/days";
import { getSiteAddress } from "@panetally/contracts/jobs/site";
import { calculateInvoiceFigures } from "@panetally/contracts/payments/ledger";
import type { Localizer } from "@panetally/i18n/localizer";
import { formatVisitTiming, formatVisitTitle } from "@panetally/i18n/visit-text";

import type { VisitSources } from "../visits/calendar-file";
import { toIssuedCurrency } from "./issued-currency";
import { getTitle } from "./page-setup";
import {
  createClientLocalizer,
  type MessageSources,
  type InvoiceSources,
  type QuoteSources,
} from "./sources";
import { formatQuoteNumber } from "./view";

export type Reminder = { readonly title: string; readonly text: string };

const formatGreeting = (client: MessageSources["client"], { t }: Localizer): string =>
  t(isCompanyClient(client) ? "document.reminder.companyGreeting" : "document.reminder.greeting", {
    name: client.name,
  });

function composeMessage(
  { client, settings }: MessageSources,
  paragraphs: ReadonlyArray<string>,
  localizer: Localizer,
): string {
  const { t } = localizer;
  const { name } = settings.business;
  return [
    formatGreeting(client, localizer),
    ...paragraphs,
    name === null ? t("document.reminder.thanks") : t("document.reminder.signedThanks", { name }),
  ].join("\n\n");
}

/** Asks for the invoice's own currency, but with today's details, so that the money goes to the account now in use. */
export function createInvoiceReminder(storedSources: Omit<InvoiceSources, "job">): Reminder {
  const sources = toIssuedCurrency(storedSources);
  const { invoice, settings } = sources;
  const instructions = settings.business.paymentInstructions;
  const localizer = createClientLocalizer(sources);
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
export function createQuoteReminder(storedSources: QuoteSources, today: Day): Reminder {
  const sources = toIssuedCurrency(storedSources);
  const { quote } = sources;
  const localizer = createClientLocalizer(sources);
  const { t, format } = localizer;
  const number = formatQuoteNumber(quote, localizer);
  const paragraphs = [
    t("document.reminder.quote", {
      number,
      amount: format.money(calculateTotals(quote).total),
      date: format.day(quote.issueDate),
    }),
    ...(isPastValidity(quote, today)
      ? []
      : [t("document.reminder.quoteValid", { date: format.day(quote.validUntil) })]),
  ];
  return {
    title: `${getTitle(sources.settings, "quote", localizer)} ${number}`,
    text: composeMessage(sources, paragraphs, localizer),
  };
}

/** Confirms a visit. Its note is the installer's own, and stays out. */
export function createVisitConfirmation(sources: VisitSources & MessageSources): Reminder {
  const { visit, job, client } = sources;
  const localizer = createClientLocalizer(sources);
  const { t } = localizer;
  const title = formatVisitTitle(visit, job, localizer);
  const details = [title, formatVisitTiming(visit, localizer), getSiteAddress(job, client)];
  const paragraphs = [
    t("document.visit.confirmation"),
    details.filter(Boolean).join("\n"),
    t("document.visit.reschedule"),
  ];
  return { title, text: composeMessage(sources, paragraphs, localizer) };
}

/** The opening of a message that the user goes on to write. */
export const createGreeting = (sources: MessageSources): Reminder => ({
  title: sources.client.name,
  text: `${formatGreeting(sources.client, createClientLocalizer(sources))}\n\n`,
});
