import { beforeEach, expect, test, vi } from "vitest";

import { askToNotify, notify, onNotificationTap } from "@/lib/notify";

const { system, Platform } = vi.hoisted(() => ({
  Platform: { OS: "android" },
  system: {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: vi.fn(),
    setNotificationChannelAsync: vi.fn(),
    getPermissionsAsync: vi.fn(),
    requestPermissionsAsync: vi.fn(),
    scheduleNotificationAsync: vi.fn(),
    getLastNotificationResponse: vi.fn(),
    clearLastNotificationResponse: vi.fn(),
    addNotificationResponseReceivedListener: vi.fn(),
  },
}));
vi.mock("expo-notifications", () => system);
vi.mock("react-native", () => ({ Platform }));

const CHANNEL = { id: "low-stock", name: "Low stock" } as const;
const NOTICE = { id: "glass", title: "Glass", body: "2 m²" };
const tapOn = (identifier: string) => ({ notification: { request: { identifier } } });

beforeEach(() => {
  vi.resetAllMocks();
  Platform.OS = "android";
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "askable"],
  [{ granted: false, canAskAgain: false }, "blocked"],
])("Android is asked once it has a channel, and %j is %s", async (answer, permission) => {
  system.requestPermissionsAsync.mockResolvedValue(answer);
  expect(await askToNotify(CHANNEL)).toBe(permission);
  expect(system.setNotificationChannelAsync).toHaveBeenCalledBefore(system.requestPermissionsAsync);
});

test.each([
  ["android", { channelId: "low-stock" }],
  ["ios", null],
])("on %s a notice shows at once, and only with permission", async (OS, trigger) => {
  Platform.OS = OS;
  for (const granted of [false, true]) {
    system.getPermissionsAsync.mockResolvedValue({ granted });
    await notify(CHANNEL, NOTICE);
  }
  expect(system.scheduleNotificationAsync).toHaveBeenCalledExactlyOnceWith({
    identifier: "glass",
    content: { title: "Glass", body: "2 m²" },
    trigger,
  });
});

test("the tap that started the app is reported and cleared, and so is a later one", () => {
  const open = vi.fn();
  system.getLastNotificationResponse.mockReturnValue(tapOn("glass"));
  onNotificationTap(open);
  system.addNotificationResponseReceivedListener.mock.lastCall![0](tapOn("sealant"));
  expect(open.mock.calls).toEqual([["glass"], ["sealant"]]);
  expect(system.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});
