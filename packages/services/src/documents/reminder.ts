import { calculateTotals } from "@panetally/contracts/billing/totals";

import { documentLocalizer, type InRegion, type InvoiceSources } from "./sources";

export type Reminder = { readonly title: string; readonly text: string };

/** Uses today's details, not the frozen ones, so that the money goes to the account now in use. */
export const reminderMessage = (sources: InRegion<Omit<InvoiceSources, "job">>): Reminder => {
  const { invoice, client, settings } = sources;
  const { name, paymentInstructions: instructions } = settings.business;
  const { t, format } = documentLocalizer(sources);
  const debt = {
    number: invoice.number,
    amount: format.money(calculateTotals(invoice).total),
    date: format.day(invoice.dueDate),
  };
  const paragraphs = [
    t("document.reminder.greeting", { name: client.name }),
    invoice.status === "overdue"
      ? t("document.reminder.overdue", debt)
      : t("document.reminder.due", debt),
    ...(instructions === null ? [] : [t("document.reminder.howToPay", { instructions })]),
    name === null ? t("document.reminder.thanks") : t("document.reminder.signedThanks", { name }),
  ];
  return {
    title: t("document.reminder.title", { number: invoice.number }),
    text: paragraphs.join("\n\n"),
  };
};
