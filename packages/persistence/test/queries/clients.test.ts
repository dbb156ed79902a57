import { MAX_MONEY } from "@panetally/contracts/numbers";
import { expect, test } from "vitest";

import { clientDetail, clientList } from "../../src/queries/clients";
import { aClient, aJob, aLine, anInvoice } from "../lib/builders";
import { queryable } from "../lib/queryable";

test("clients are paged in the order of their folded names", async () => {
  const { put, column } = await queryable();
  await put("client", ...["Zoe", "Élodie", "ana", "Đức", "Eve"].map((name) => aClient({ name })));
  expect(await column("name", clientList, {})).toEqual(["ana", "Đức", "Élodie", "Eve", "Zoe"]);
  expect(await column("name", clientList, { limit: 2, offset: 2 })).toEqual(["Élodie", "Eve"]);
});

test("a client is found by email, and by phone however it is typed", async () => {
  const { put, column } = await queryable();
  await put(
    "client",
    aClient({ phone: "+1 555 0100", email: "ana@example.com" }),
    aClient({ name: "Bo" }),
  );
  for (const search of ["555-0100", "5550100", "(555) 0100", "+1555", "ana 0100", "@EXAMPLE"]) {
    expect(await column("name", clientList, { search }), search).toEqual(["Ana Test"]);
  }
  for (const search of ["555-0101", "-", "x555"]) {
    expect(await column("name", clientList, { search }), search).toEqual([]);
  }
});

test("a client's revenue is their paid invoices, and they owe the sent and overdue ones", async () => {
  const { put, putInvoices, read } = await queryable();
  const [client, other] = [aClient(), aClient()];
  await put("client", client, other);
  for (const { id: clientId } of [client, other]) {
    await put("job", aJob({ clientId }));
    await putInvoices(anInvoice({ clientId, status: "paid", paidAt: "2026-03-10" }));
    for (const status of ["draft", "sent", "overdue"] as const)
      await putInvoices(anInvoice({ clientId, status }));
  }
  const figures = {
    revenue: 10_000,
    owed: 20_000,
    toRefund: 0,
    unbilled: 0,
    jobCount: 1,
    invoiceCount: 4,
  };
  expect(await read(clientDetail, { id: client.id })).toEqual({ client, ...figures });
  expect(await read(clientDetail, { id: "nobody" })).toBeNull();
});

test("a sum is exact up to 2^53, and fails beyond it", async () => {
  const { put, read } = await queryable();
  const { id } = await put("client", aClient());
  const huge = () =>
    anInvoice({ clientId: id, status: "sent", lines: [aLine({ unitPrice: MAX_MONEY - 1 })] });
  await put("invoice", ...Array.from({ length: 90 }, huge));
  expect(await read(clientDetail, { id })).toMatchObject({ owed: 8_999_999_999_999_910 });
  await put("invoice", huge());
  await expect(read(clientDetail, { id })).rejects.toMatchObject({ _tag: "StorageFailed" });
});
