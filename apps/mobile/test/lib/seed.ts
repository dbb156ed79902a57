/** Records that a journey starts with. The app's own services write them, in Node. */
import { randomUUID } from "node:crypto";

import type { InvoiceInput, LineInput, QuoteInput } from "@panetally/contracts/billing/inputs";
import type { ClientInput } from "@panetally/contracts/clients/inputs";
import type { Client } from "@panetally/contracts/clients/records";
import { addDays, localDay, type Day } from "@panetally/contracts/days";
import type { JobInput } from "@panetally/contracts/jobs/inputs";
import type { Job } from "@panetally/contracts/jobs/records";
import type { NewMaterial } from "@panetally/contracts/stock/inputs";
import { deviceLanguage } from "@panetally/i18n/device-locale";
import type { Action } from "@panetally/services/action";
import { markInvoiceSent } from "@panetally/services/billing/invoice-transitions";
import { saveInvoice } from "@panetally/services/billing/invoices";
import { saveQuote } from "@panetally/services/billing/quotes";
import { saveClient } from "@panetally/services/clients/clients";
import { saveCategory } from "@panetally/services/expenses/categories";
import { saveExpense } from "@panetally/services/expenses/expenses";
import { saveJob } from "@panetally/services/jobs/save-job";
import { createActionRunner } from "@panetally/services/run-action";
import { initializeDatabase } from "@panetally/services/settings/initialize-database";
import { createMaterial } from "@panetally/services/stock/materials";
import type { Database } from "better-sqlite3";

import {
  aCategory,
  aClient,
  aJob,
  aLine,
  anExpense,
  anInvoice,
  aQuote,
} from "../../../../packages/persistence/test/lib/builders";
import { fakeFileStore } from "../../../../packages/persistence/test/lib/fake-file-store";
import { openSqlite } from "../../../../packages/persistence/test/lib/sqlite-connection";
import { getLocalizer } from "../../../../packages/services/test/lib/localizer";
import { payBalance } from "../../../../packages/services/test/lib/payments";
import type { App } from "./app";
import { writeDatabase } from "./storage";

type Run = <Value>(action: Action<Value>) => Promise<Value>;
export type Seed = ReturnType<typeof createSeed>;

/** Ten square metres at 12.00 that are low at three. */
const GLASS = {
  name: "Float glass",
  unit: "m2",
  quantity: 10_000,
  unitCost: 12_00,
  lowStockThreshold: 3000,
};

/** Values are in stored units: cents, and thousandths of a quantity. A document has one line. */
function createSeed(run: Run, today: Day) {
  function addInvoice(client: Client, line: Partial<LineInput>, fields?: Partial<InvoiceInput>) {
    const issueDate = fields?.issueDate ?? today;
    const defaults = anInvoice({ clientId: client.id, issueDate, lines: [aLine(line)] });
    return run(saveInvoice({ ...defaults, id: null, dueDate: addDays(issueDate, 14), ...fields }));
  }

  return {
    run,
    addClient: (fields?: Partial<ClientInput>) =>
      run(saveClient({ ...aClient(), id: null, ...fields })),
    addJob: (client: Client, fields?: Partial<JobInput>) =>
      run(saveJob({ ...aJob({ clientId: client.id }), id: null, ...fields })),
    addMaterial: (fields?: Partial<NewMaterial>) => run(createMaterial({ ...GLASS, ...fields })),
    addQuote(job: Job, line: Partial<LineInput>, fields?: Partial<QuoteInput>) {
      const issueDate = fields?.issueDate ?? today;
      const defaults = aQuote({ jobId: job.id, issueDate, lines: [aLine(line)] });
      return run(saveQuote({ ...defaults, validUntil: addDays(issueDate, 30), ...fields }));
    },
    async addExpense() {
      const category = await run(saveCategory({ ...aCategory(), id: null }, getLocalizer().t));
      return run(saveExpense({ ...anExpense({ categoryId: category.id, date: today }), id: null }));
    },
    addInvoice,
    async addSentInvoice(client: Client, dueDate: Day) {
      return run(markInvoiceSent(await addInvoice(client, {}, { dueDate })));
    },
    async addPaidInvoice(client: Client, unitPrice: number, paidAt = today) {
      const { id } = await addInvoice(client, { unitPrice });
      return run(payBalance({ id }, paidAt));
    },
  };
}

/** Call before the first `open`. Uses the device's locale and clock, and the day in UTC. */
export async function seedRecords<Result>(
  app: App,
  addRecords: (seed: Seed, sqlite: Database) => Promise<Result>,
) {
  const device = await app.page.evaluate(() => ({ nowMs: Date.now(), locale: navigator.language }));
  const clockOffsetMs = device.nowMs - Date.now();
  const environment = {
    clock: () => new Date(Date.now() + clockOffsetMs),
    uuid: randomUUID,
    logError: console.error,
  };
  const { connection, repository } = await openSqlite();
  const runAction = createActionRunner({ repository, files: fakeFileStore(), environment });
  const run: Run = async (action) => {
    const outcome = await runAction(action);
    if (!outcome.ok) throw outcome.failure;
    return outcome.value;
  };

  const { language: languageCode, region: regionCode = null } = new Intl.Locale(device.locale);
  const language = deviceLanguage([{ languageTag: device.locale, languageCode, regionCode }]);
  await run(initializeDatabase({ language, region: regionCode }));
  const result = await addRecords(
    createSeed(run, localDay(environment.clock())),
    connection.database,
  );
  await writeDatabase(app, connection.database.serialize());
  await connection.close();
  return result;
}
