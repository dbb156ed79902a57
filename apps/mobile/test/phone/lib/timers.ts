import { setImmediate as waitForNextTask } from "node:timers/promises";

const TIMER_FUNCTIONS = [
  ["setTimeout", "clearTimeout"],
  ["setInterval", "clearInterval"],
  ["setImmediate", "clearImmediate"],
] as const;

/**
 * Returns a function that cancels every timer started since this call. Background work that outlived
 * its test would load its lazy imports into the next test's modules, or after Jest's teardown.
 */
export function trackTimers() {
  const cancellations: Array<() => void> = [];
  const originals = TIMER_FUNCTIONS.map(([setName, clearName]) => {
    const original = globalThis[setName];
    globalThis[setName] = (...args) => {
      const timer = original(...args);
      cancellations.push(() => globalThis[clearName](timer));
      return timer;
    };
    return [setName, original];
  });

  return async function cancelTimers() {
    // A promise that is still pending may start another timer.
    while (cancellations.length > 0) {
      for (const cancel of cancellations.splice(0)) cancel();
      await waitForNextTask();
    }
    Object.assign(globalThis, Object.fromEntries(originals));
  };
}
