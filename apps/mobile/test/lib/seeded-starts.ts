/** A journey's usual first step. Each seeds a record, opens its screen and returns its path. */
import type { InvoiceInput, LineInput, QuoteInput } from "@panetally/contracts/billing/inputs";
import type { ClientInput } from "@panetally/contracts/clients/inputs";
import type { JobInput } from "@panetally/contracts/jobs/inputs";
import type { NewMaterial } from "@panetally/contracts/stock/inputs";

import type { App } from "./app";
import { seedRecords, type Seed } from "./seed";

async function seedAndOpen(app: App, addRecords: (seed: Seed) => Promise<string>) {
  const path = await seedRecords(app, addRecords);
  await app.open(path);
  return path;
}

export const startOnClient = (app: App, fields?: Partial<ClientInput>) =>
  seedAndOpen(app, async (seed) => {
    const client = await seed.addClient(fields);
    return `/clients/${client.id}`;
  });

export const startOnJob = (app: App, fields?: Partial<JobInput>) =>
  seedAndOpen(app, async (seed) => {
    const job = await seed.addJob(await seed.addClient(), fields);
    return `/jobs/${job.id}`;
  });

export const startOnJobWithStock = (
  app: App,
  materialFields?: Partial<NewMaterial>,
  jobFields?: Partial<JobInput>,
) =>
  seedAndOpen(app, async (seed) => {
    await seed.addMaterial(materialFields);
    const job = await seed.addJob(await seed.addClient(), jobFields);
    return `/jobs/${job.id}`;
  });

export const startOnMaterial = (app: App, fields?: Partial<NewMaterial>) =>
  seedAndOpen(app, async (seed) => {
    const material = await seed.addMaterial(fields);
    return `/inventory/${material.id}`;
  });

export const startOnQuote = (app: App, line: Partial<LineInput>, fields?: Partial<QuoteInput>) =>
  seedAndOpen(app, async (seed) => {
    const job = await seed.addJob(await seed.addClient());
    await seed.addQuote(job, line, fields);
    return `/jobs/${job.id}/quote`;
  });

export const startOnInvoice = (
  app: App,
  line: Partial<LineInput>,
  fields?: Partial<InvoiceInput>,
) =>
  seedAndOpen(app, async (seed) => {
    const invoice = await seed.addInvoice(await seed.addClient(), line, fields);
    return `/more/invoices/${invoice.id}`;
  });
