import { createStockItem } from "@panetally/contracts/orders/items";
import { jobDetail } from "@panetally/persistence/queries/job-detail";
import { aClient, aJob, aMaterial } from "@panetally/persistence/test/builders";
import { expect, test } from "vitest";

import { placeOrder } from "../../src/orders/order-status";
import { saveOrder } from "../../src/orders/orders";
import { receiveOrder } from "../../src/orders/receive-order";
import { undoDelivery } from "../../src/orders/undo-delivery";
import { deleteMaterial } from "../../src/stock/materials";
import { backUp, restoreOnNewDevice, restoreZips } from "../lib/backups";
import { damagePage } from "../lib/damage";
import { startDevice } from "../lib/device";
import { copyToVersionDevice } from "../lib/legacy";
import { createDeliveryInput, createOrderInput, TODAY } from "../lib/orders";

/** A job's order for six units, of which two have come. */
async function startDeviceWithOrder() {
  const device = await startDevice();
  const client = await device.records.put("client", aClient());
  const job = await device.records.put("job", aJob({ clientId: client.id }));
  const material = await device.records.put("material", aMaterial({ quantity: 0 }));
  const input = createOrderInput({
    jobId: job.id,
    newSupplierName: "Alu Ltd",
    stock: [createStockItem(material, 6000)],
  });
  const order = await device.run(saveOrder(input));
  await device.run(placeOrder({ ...order, expectedDay: TODAY }));
  const stock = [{ itemIndex: 0, quantity: 2000, unitCost: 10_00 }];
  const delivery = await device.run(receiveOrder(createDeliveryInput(order, { stock })));
  return { device, job, material, input, delivery };
}

test("a restored job still waits for its order", async () => {
  const { device, job } = await startDeviceWithOrder();
  const { database } = await restoreOnNewDevice((await backUp(device)).zip);
  expect(await database.read(jobDetail, job)).toMatchObject({ stage: "waitingForGlass" });
});

test("an open order of database version 8 still prevents the deletion of its material", async () => {
  const { device, material } = await startDeviceWithOrder();
  const upgraded = await copyToVersionDevice(8, device).restart();
  await expect(upgraded.run(deleteMaterial(material))).rejects.toMatchObject({
    _tag: "MaterialOnOrderError",
  });
});

test("restoring an older backup does not give an order's number again", async () => {
  const { device, input } = await startDeviceWithOrder();
  const { zip } = await backUp(device);
  await device.run(saveOrder(input));
  await restoreZips(device, zip);
  expect(await device.run(saveOrder(input))).toMatchObject({ number: "PO-0003" });
});

test.each(["orders", "suppliers", "expenses"])(
  "a delivery can be undone after damage in %s is salvaged",
  async (tableName) => {
    const { device, delivery } = await startDeviceWithOrder();
    const { zip } = await backUp(await damagePage(device, tableName), {
      confirmSalvage: async () => true,
    });
    const restored = await restoreOnNewDevice(zip);
    await restored.run(undoDelivery(delivery));
    expect(await restored.records.list("material")).toMatchObject([{ quantity: 0 }]);
  },
);
