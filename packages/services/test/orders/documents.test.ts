import { createStockItem } from "@panetally/contracts/orders/items";
import { expect, test } from "vitest";

import { createOrderMessage, loadOrderPage } from "../../src/orders/order-documents";
import { sqliteBooks } from "../lib/books";
import { getLocalizer } from "../lib/localizer";
import { seedOrderRecords } from "../lib/orders";

async function renderOrder(label = "Kitchen") {
  const { put, kitchen, bars, orderGlass, run } = await seedOrderRecords(await sqliteBooks());
  await put("opening", { ...kitchen, label, style: "casementLeft" });
  const order = await orderGlass({ stock: [createStockItem(bars, 6000)], note: "Before noon" });
  return {
    html: (await run(loadOrderPage(order.id, getLocalizer()))).html,
    text: createOrderMessage(order, "Clear View", getLocalizer()).text,
  };
}

test("the text lists each size, the stock and the note", async () => {
  expect((await renderOrder()).text.replaceAll("\u00A0", " ")).toMatchInlineSnapshot(`
    "Purchase order PO-0001
    Date: Mar 10, 2026
    Expected delivery: Mar 17, 2026

    Sealed unit: 4 pieces
    • Kitchen · 1000 × 1000 mm × 1 · Casement, hinged left
    • Hall · 1000 × 500 mm × 3

    Sizes are width × height.

    • Frame profile: 6 bars

    Before noon

    Clear View"
  `);
});

test("the page has a drawing for each size", async () => {
  expect((await renderOrder()).html.match(/<figure><svg/g)).toHaveLength(2);
});

test.each(["html", "text"] as const)(
  "the %s has nothing of the client, the job or the site",
  async (format) => {
    expect((await renderOrder())[format]).not.toMatch(
      /Okafor|Harbour Lane|555 0142|Mill Road|Key at number/,
    );
  },
);

test.each(["html", "text"] as const)("the %s has no price", async (format) => {
  expect((await renderOrder())[format]).not.toMatch(/\$|137\.00|40\.00/);
});

test("a label stays text", async () => {
  const label = "<img src=x> $t(orders.one) {{count}}";
  const { html, text } = await renderOrder(label);
  expect(html).toContain("&lt;img src=x&gt; $t(orders.one) {{count}}");
  expect(text).toContain(label);
});
