/**
 * Runs in the page as it is, before the app. Records each asynchronous operation that can still
 * change the screen. The page is idle when none is pending after a layout.
 */
function installIdleTracker() {
  // Libraries defer layout and press handling with short timers. Long ones hide a toast, for example.
  const MAX_TRACKED_DELAY_MS = 100;

  const untrackedSetTimeout = window.setTimeout.bind(window);
  const pendingOperations = new Set();
  const events = new EventTarget();
  let lastOperationId = 0;

  function finishOperation(name) {
    pendingOperations.delete(name);
    if (pendingOperations.size === 0) events.dispatchEvent(new Event("drain"));
  }

  /** Returns the function that finishes the operation. */
  function startOperation(kind, id = ++lastOperationId) {
    const name = `${kind} ${id}`;
    pendingOperations.add(name);
    return () => finishOperation(name);
  }

  function trackPromise(kind, promise) {
    const finish = startOperation(kind);
    promise.then(finish, finish);
  }

  /** Calls `listener` after each call of `owner[method]` that does not throw. */
  function spyOn(owner, method, listener) {
    const original = owner[method];
    owner[method] = function (...args) {
      const result = original.apply(this, args);
      listener(result, ...args);
      return result;
    };
  }

  /** The SQLite worker answers each request with a message that has the request's `id`. */
  function trackWorkerRequests() {
    spyOn(Worker.prototype, "postMessage", (_, request) =>
      startOperation("worker request", request.id),
    );
    window.Worker = class extends Worker {
      constructor(url, options) {
        super(url, options);
        this.addEventListener("message", ({ data }) =>
          finishOperation(`worker request ${data.id}`),
        );
      }
    };
  }

  /** React schedules a render by posting to `port2` of a channel. */
  function trackChannelMessages() {
    window.MessageChannel = class extends MessageChannel {
      constructor() {
        super();
        const queue = [];
        spyOn(this.port2, "postMessage", () => queue.push(startOperation("channel message")));
        this.port1.addEventListener("message", () => queue.shift()?.());
      }
    };
  }

  function trackCallbacks(scheduleMethod, cancelMethod) {
    const schedule = window[scheduleMethod];
    function scheduleTracked(callback, delayMs = 0, ...callbackArgs) {
      const runCallback = (...args) => {
        try {
          callback(...args);
        } finally {
          finishOperation(`${scheduleMethod} ${id}`);
        }
      };
      const id = schedule(runCallback, delayMs, ...callbackArgs);
      if (delayMs <= MAX_TRACKED_DELAY_MS) startOperation(scheduleMethod, id);
      return id;
    }
    window[scheduleMethod] = scheduleTracked;
    spyOn(window, cancelMethod, (_, id) => finishOperation(`${scheduleMethod} ${id}`));
  }

  function trackPromiseApis() {
    for (const [owner, method] of [
      // Effect yields with this, for example when the database's semaphore passes to the next query.
      [Scheduler.prototype, "postTask"],
      [StorageManager.prototype, "estimate"],
      [StorageManager.prototype, "getDirectory"],
      [FileSystemDirectoryHandle.prototype, "getDirectoryHandle"],
      [FileSystemDirectoryHandle.prototype, "getFileHandle"],
      [FileSystemDirectoryHandle.prototype, "removeEntry"],
      [FileSystemFileHandle.prototype, "createWritable"],
      [FileSystemFileHandle.prototype, "getFile"],
      [FileSystemWritableFileStream.prototype, "write"],
      [WritableStream.prototype, "close"],
      [Blob.prototype, "arrayBuffer"],
    ]) {
      spyOn(owner, method, (result) => trackPromise(method, result));
    }
  }

  /** Styles start these, so there is no call to intercept. A spinner counts until it is removed. */
  function trackAnimationsAndFonts() {
    for (const animation of document.getAnimations()) {
      if (animation.playState === "running") trackPromise("animation", animation.finished);
    }
    if (document.fonts.status === "loading") trackPromise("font", document.fonts.ready);
  }

  /** A new observer is notified in the next frame, after the observers behind `onLayout`. */
  function waitForLayout() {
    return new Promise((resolve) => {
      new ResizeObserver((_, observer) => {
        observer.disconnect();
        resolve();
      }).observe(document.documentElement);
    });
  }

  async function waitUntilIdle() {
    do {
      if (pendingOperations.size > 0) {
        await new Promise((resolve) => events.addEventListener("drain", resolve, { once: true }));
      }
      await waitForLayout();
      trackAnimationsAndFonts();
    } while (pendingOperations.size > 0);
  }

  trackWorkerRequests();
  trackChannelMessages();
  trackCallbacks("setTimeout", "clearTimeout");
  trackCallbacks("requestAnimationFrame", "cancelAnimationFrame");
  trackPromiseApis();

  window.waitForIdle = (timeoutMs) =>
    new Promise((resolve, reject) => {
      waitUntilIdle().then(resolve, reject);
      untrackedSetTimeout(() => {
        const names = [...pendingOperations].join(", ");
        reject(new Error(`The page is not idle after ${timeoutMs} ms. Pending: ${names}.`));
      }, timeoutMs);
    });
}

// A new page starts at about:blank, which has no file system.
if (isSecureContext) installIdleTracker();
