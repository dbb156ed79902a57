// Writes to a database until it is killed, and prints a line for each write that was confirmed.
import { randomUUID } from "node:crypto";
import { writeSync } from "node:fs";

import { aLine, anInvoice } from "@panetally/persistence/test/builders";
import { deleteInvoice, saveInvoice } from "@panetally/services/billing/invoices";
import { finishCutPlan } from "@panetally/services/cutting/finish-plan";
import { createCutPlan } from "@panetally/services/cutting/plans";
import { placeOrder } from "@panetally/services/orders/order-status";
import { saveOrder } from "@panetally/services/orders/orders";
import { receiveOrder } from "@panetally/services/orders/receive-order";
import { adjustStock } from "@panetally/services/stock/adjust-stock";
import { logUsage } from "@panetally/services/stock/usages";

import { openDiskDatabase } from "../../dev/lib/disk-database";
import { createDeliveryInput, createOrderInput } from "../../packages/services/test/lib/orders";
import { payAmount, payBalance } from "../../packages/services/test/lib/payments";

const { directory, clientId, jobId, materialId, lineCount, stockItem, planInput } = JSON.parse(
  process.argv[2]!,
);
const { run } = await openDiskDatabase(directory);

const confirm = (fact: string) => writeSync(1, `${fact}\n`);
const lines = Array.from({ length: lineCount }, () => aLine());
const invoice = { ...anInvoice({ clientId, jobId, lines }), id: null };
const purchase = {
  materialId,
  reason: "purchase",
  direction: "add",
  unitCost: 10_00,
  taxPercent: 0,
  supplier: null,
  createsExpense: true,
} as const;

for (;;) {
  const note = randomUUID();
  await run(adjustStock({ ...purchase, delta: 2000, note }));
  confirm(`purchase ${note}`);
  await run(logUsage({ jobId, materialId, quantity: 1500, sizes: null, note }));
  confirm(`usage ${note}`);

  const { id, number, issueDate } = await run(saveInvoice(invoice));
  confirm(`invoice ${number}`);
  await run(payAmount({ id }, 1_00, issueDate));
  confirm(`payment ${number}`);
  await run(payBalance({ id }, issueDate));
  confirm(`paid ${number}`);

  // No index guards the number of a deleted invoice.
  const draft = await run(saveInvoice(invoice));
  confirm(`draft ${draft.number}`);
  await run(deleteInvoice(draft));
  confirm(`deleted ${draft.number}`);

  const order = await run(saveOrder(createOrderInput({ stock: [stockItem] })));
  await run(placeOrder({ ...order, expectedDay: order.date }));
  confirm(`ordered ${order.number}`);
  await run(receiveOrder(createDeliveryInput(order, { date: order.date })));
  confirm(`received ${order.number}`);

  const plan = await run(createCutPlan(planInput));
  confirm(`planned ${plan.id}`);
  await run(finishCutPlan({ id: plan.id, keptUsageIds: [] }));
  confirm(`cut ${plan.id}`);
}
