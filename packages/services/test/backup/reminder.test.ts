import { isBackupDue } from "@panetally/contracts/backup/reminder";
import { localDay } from "@panetally/contracts/days";
import { expect, test } from "vitest";

import { addClient, readDeviceState } from "../lib/backups";
import { startDevice, type TestDevice } from "../lib/device";

test.each([
  ["a launch", (device: TestDevice) => device.launchAt("2026-03-10T12:00")],
  ["a change", (device: TestDevice) => addClient(device)],
])(
  "once the clock has been a year ahead, the reminder is due 14 days after %s at the right time",
  async (_event, useDevice) => {
    const device = await startDevice();
    device.setClock("2027-03-10T12:00");
    await addClient(device);
    device.setClock("2026-03-10T12:00");
    await useDevice(device);

    const changedOn = localDay(new Date((await readDeviceState(device)).changedSince!));
    expect(["2026-03-23", "2026-03-24"].map((today) => isBackupDue(changedOn, today))).toEqual([
      false,
      true,
    ]);
  },
);
