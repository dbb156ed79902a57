/**
 * Runs in the page. A toast lasts 2.5 s, which a busy machine can spend before it checks the page.
 * So a timer of 2 s or more fires only when its delay has elapsed and a later tap has begun.
 */
export function deferLongTimers() {
  const MIN_DEFERRED_DELAY_MS = 2000;
  const { setTimeout, clearTimeout } = window;
  const deferredIds = new Set<number>();

  function setDeferredTimeout(callback: () => void, delayMs: number) {
    const nextTap = new Promise((resolve) => {
      window.addEventListener("mousedown", resolve, { capture: true, once: true });
    });
    const id = setTimeout(async () => {
      await nextTap;
      if (deferredIds.delete(id)) callback();
    }, delayMs);
    deferredIds.add(id);
    return id;
  }

  Object.assign(window, {
    setTimeout: (callback: (...args: unknown[]) => void, delayMs = 0, ...args: unknown[]) =>
      delayMs < MIN_DEFERRED_DELAY_MS
        ? setTimeout(callback, delayMs, ...args)
        : setDeferredTimeout(() => callback(...args), delayMs),
    clearTimeout(id: number) {
      deferredIds.delete(id);
      clearTimeout(id);
    },
  });
}
