import { expect, test, vi } from "vitest";

const createTapEvent = (timeStamp: number, pageX = 100) => ({
  timeStamp,
  nativeEvent: { pageX, pageY: 300 },
});

/** Sends each event to a different control, and returns the timestamps of the handled events. */
async function getHandledTimestamps(events: Array<{ timeStamp: number }>) {
  // The module stores the previous tap.
  vi.resetModules();
  const { ignoreSecondTap } = await import("@/lib/double-tap");
  const timestamps: number[] = [];
  for (const event of events) {
    const handlePress = ignoreSecondTap(({ timeStamp }) => timestamps.push(timeStamp));
    handlePress(event);
  }
  return timestamps;
}

test("a second tap within the timeout and the radius is ignored", async () => {
  const events = [createTapEvent(0, 100), createTapEvent(400, 120)];
  expect(await getHandledTimestamps(events)).toEqual([0]);
});

test("a second tap after the timeout is handled", async () => {
  const events = [createTapEvent(0), createTapEvent(401)];
  expect(await getHandledTimestamps(events)).toEqual([0, 401]);
});

test("a second tap outside the radius is handled", async () => {
  const events = [createTapEvent(0, 100), createTapEvent(50, 121)];
  expect(await getHandledTimestamps(events)).toEqual([0, 50]);
});

test("an ignored tap does not restart the timeout", async () => {
  const events = [createTapEvent(0), createTapEvent(250), createTapEvent(500)];
  expect(await getHandledTimestamps(events)).toEqual([0, 500]);
});

test.each([
  ["TalkBack", {}],
  ["the keyboard on a button", { pageX: 0, pageY: 0 }],
  ["the keyboard on a radio option", undefined],
])("consecutive events from %s are all handled", async (_source, nativeEvent) => {
  const events = [0, 50].map((timeStamp) => ({ timeStamp, nativeEvent }));
  expect(await getHandledTimestamps(events)).toEqual([0, 50]);
});
