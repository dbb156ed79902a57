import { createDepositPricing } from "@panetally/contracts/billing/deposits";
import type { InvoiceInput, QuoteInput } from "@panetally/contracts/billing/inputs";
import { getInvoicePricing } from "@panetally/contracts/billing/quote-pricing";
import type { BusinessInput } from "@panetally/contracts/documents/inputs";
import type { Settings } from "@panetally/contracts/settings/records";

import { aClient, aJob, aLine, anInvoice, aQuote } from "../../../persistence/test/lib/builders";
import { markInvoiceSent } from "../../src/billing/invoice-transitions";
import { saveInvoice } from "../../src/billing/invoices";
import { saveQuote, setQuoteStatus } from "../../src/billing/quotes";
import { saveClient } from "../../src/clients/clients";
import { saveJob } from "../../src/jobs/save-job";
import { updateBusiness } from "../../src/settings/update-business";
import { startDevice, type TestDevice } from "./device";

export const SIGNATURE = { name: "Ana Test", path: "M40 200L120 40L200 200L300 60L520 180" };
export const NO_IMAGES = { logo: null, seal: null, paymentPicture: null };

export const readSettings = async (device: TestDevice): Promise<Settings> =>
  (await device.records.list("settings"))[0]!;

export const changeBusiness = async (device: TestDevice, changes: Partial<BusinessInput>) =>
  device.run(updateBusiness({ ...(await readSettings(device)).business, ...changes }));

/** A device with a client and a job, and the steps that issue the job's documents. */
export async function startIssuing(
  businessName: string | null = "Clear View",
  opening = startDevice(),
) {
  const device = await opening;
  await changeBusiness(device, { name: businessName, paymentInstructions: "Account 1234" });
  const client = await device.run(saveClient({ ...aClient({ address: "1 Old Road" }), id: null }));
  const job = await device.run(
    saveJob({ ...aJob({ clientId: client.id, siteAddress: "2 Site Lane" }), id: null }),
  );
  const writeQuote = (fields?: Partial<QuoteInput>) =>
    device.run(
      saveQuote({
        ...aQuote({ jobId: job.id, lines: [aLine({ unitPrice: 1000_00 })], taxPercent: 10_000 }),
        ...fields,
      }),
    );
  const writeInvoice = (fields?: Partial<InvoiceInput>) =>
    device.run(
      saveInvoice({
        ...anInvoice({
          clientId: client.id,
          jobId: job.id,
          lines: [aLine({ unitPrice: 1000_00 })],
          taxPercent: 10_000,
        }),
        id: null,
        ...fields,
      }),
    );
  const readQuote = async () => (await device.records.list("quote"))[0]!;
  const sendInvoice = async (fields?: Partial<InvoiceInput>) =>
    device.run(markInvoiceSent(await writeInvoice(fields)));
  return {
    device,
    client,
    job,
    writeQuote,
    writeInvoice,
    readQuote,
    sendInvoice,
    sendQuote: async (fields?: Partial<QuoteInput>) =>
      device.run(setQuoteStatus({ id: (await writeQuote(fields)).id, status: "sent" })),
    sendDeposit: async (amount: number, description = "Deposit") =>
      sendInvoice({
        ...createDepositPricing(await readQuote(), amount, description),
        isDeposit: true,
      }),
    sendFinal: async (fields?: Partial<InvoiceInput>) =>
      sendInvoice({ ...getInvoicePricing(await readQuote()), isFinal: true, ...fields }),
  };
}
