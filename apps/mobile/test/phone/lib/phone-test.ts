import { format } from "node:util";

import { App } from "./app";
import { Device } from "./device";
import { trackTimers } from "./timers";

// Said in Expo Go of any app that imports the library, whether or not it uses push.
const NO_PUSH = /^\[?expo-notifications.*Push notifications/;

// React's development build captures a stack for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;

/** A test on a phone with nothing on it yet. It also fails on an error or a warning in the console. */
export function phoneTest(name: string, run: (app: App, device: Device) => Promise<void>) {
  test(name, async () => {
    // The database answers in its own time, so React schedules its work as it does on a phone.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    const complaints: string[] = [];
    for (const level of ["error", "warn"] as const) {
      jest.spyOn(console, level).mockImplementation((...said) => complaints.push(format(...said)));
    }

    const cancelTimers = trackTimers();
    const device = new Device();
    const app = new App(device);
    try {
      await run(app, device);
    } catch (error) {
      complaints.push((error as Error).stack!);
    } finally {
      await app.kill();
      await cancelTimers();
      device.sqlite.erase();
    }
    expect(complaints.filter((said) => !(device.inExpoGo && NO_PUSH.test(said)))).toEqual([]);
  });
}
