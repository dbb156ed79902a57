import { join } from "node:path";

import type { Browser, BrowserContext, Locator, Page } from "playwright-core";

import { offsetClickTimestamps } from "./click-timestamps";

const SCREENSHOTS = join(import.meta.dirname, "../../../../.cache/screenshots");
export const DEFAULT_TIMEOUT_MS = 20_000;

// Screens behind the current one stay mounted, and are only marked as hidden.
const NOT_COVERED = 'xpath=self::*[not(ancestor::*[@aria-hidden="true" or @inert])]';

export type Device = {
  readonly locale?: string;
  readonly timeZone?: string;
  readonly viewport?: { readonly width: number; readonly height: number };
  readonly pixelRatio?: number;
  readonly colorScheme?: "light" | "dark";
  readonly reducedMotion?: "reduce";
  /** An ISO date and time, from which the clock runs on. */
  readonly clock?: string;
};

type Text = string | RegExp;

declare global {
  interface Window {
    /** Defined by `idle-tracker.js`. Rejects after `timeoutMs`, naming the pending work. */
    waitForIdle: (timeoutMs: number) => Promise<void>;
  }
}

/** Formatted amounts hold no-break spaces, so any space matches any other. */
function wholeText(text: string) {
  const escaped = text.trim().replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");
  return new RegExp(`^\\s*${escaped.replace(/\s+/g, "\\s+")}\\s*$`);
}

/** A pending query can replace `element`, or move it between the press and the release. */
async function waitForSettledElement(element: Locator) {
  await element.evaluate(async (_, timeoutMs) => {
    if ("waitForIdle" in window) await window.waitForIdle(timeoutMs);
  }, DEFAULT_TIMEOUT_MS);
}

/** The browser build on a profile of its own, driven as a user would. */
export class App {
  /** Console errors, uncaught errors and requests that left the app's own files. */
  readonly problems: string[] = [];

  private constructor(
    readonly context: BrowserContext,
    public page: Page,
    address: string,
  ) {
    context.on("weberror", (event) => this.problems.push(`Page error: ${event.error()}`));
    context.on("console", (message) => {
      if (message.type() === "error") this.problems.push(`Console error: ${message.text()}`);
    });
    context.on("request", (request) => {
      const { protocol, origin, href } = new URL(request.url());
      if (protocol.startsWith("http") && origin !== new URL(address).origin) {
        this.problems.push(`Outside request: ${href}`);
      }
    });
  }

  static async install(browser: Pick<Browser, "newContext">, address: string, device: Device = {}) {
    const context = await browser.newContext({
      baseURL: address,
      locale: device.locale ?? "en-US",
      timezoneId: device.timeZone ?? "UTC",
      viewport: device.viewport ?? { width: 390, height: 844 },
      deviceScaleFactor: device.pixelRatio,
      reducedMotion: device.reducedMotion,
      colorScheme: device.colorScheme ?? "light",
    });
    context.setDefaultTimeout(DEFAULT_TIMEOUT_MS);
    await context.addInitScript(offsetClickTimestamps);
    if (device.clock) await context.clock.setSystemTime(device.clock);
    return new App(context, await context.newPage(), address);
  }

  async open(path = "/") {
    await this.page.goto(path);
    // A dialog that opens at start-up covers the root, possibly before the first poll.
    await this.onScreen(this.page.locator("#root, [aria-modal]").getByText(/\S/)).first().waitFor();
  }

  /** Replaces the open screens with the one at `path`, as `open` does, but without a page load. */
  async navigate(path: string) {
    await this.waitForIdle();
    await this.page.evaluate((url) => {
      history.pushState(null, "", url);
      dispatchEvent(new PopStateEvent("popstate"));
    }, path);
    await this.waitForIdle();
    if ((await this.page.locator("[aria-modal]").count()) > 0) {
      throw new Error(
        `A dialog is open after navigating to ${path}. Answer it, or discard the form, first.`,
      );
    }
  }

  async restart(path = "/") {
    await this.page.close();
    this.page = await this.context.newPage();
    await this.open(path);
  }

  async back() {
    await this.waitForIdle();
    await this.page.goBack();
  }

  id(testId: string, containing?: Text) {
    return this.onScreen(this.page.getByTestId(testId)).filter({ hasText: containing });
  }

  async tap(testId: string, containing?: Text) {
    await this.tapElement(this.id(testId, containing).last());
  }

  async tapElement(element: Locator) {
    await waitForSettledElement(element);
    await element.click();
  }

  async fill(testId: string, value: string) {
    const input = this.id(testId).last();
    await waitForSettledElement(input);
    await input.fill(value);
  }

  async pick(field: string, value: string) {
    await this.tap(field);
    await this.tap(`option-${value}`);
  }

  async expectText(testId: string, text: Text) {
    const match = this.id(testId, typeof text === "string" ? wholeText(text) : text).first();
    await match.waitFor().catch(async () => {
      const found = JSON.stringify(await this.id(testId).allTextContents());
      throw new Error(`Expected "${testId}" to read "${text}", but found ${found}.`);
    });
  }

  async sees(text: Text) {
    await this.onScreen(this.page.getByText(text)).first().waitFor();
  }

  /** Waits for an idle page first, because any text is absent while its screen is loading. */
  async doesNotSee(text: Text) {
    await this.waitForIdle();
    await this.onScreen(this.page.getByText(text)).first().waitFor({ state: "detached" });
  }

  /** Each event releases the timers that `deferLongTimers` holds for the next tap. */
  async waitForToastToClose() {
    await this.page.waitForFunction(() => {
      window.dispatchEvent(new MouseEvent("mousedown"));
      return !document.querySelector("[data-testid=toast], [role=alert] > [data-testid=error]");
    });
  }

  /** Applies from the next page load. It is not part of `install`, because it would skew timings. */
  async enableIdleTracking() {
    await this.context.addInitScript({ path: join(import.meta.dirname, "idle-tracker.js") });
  }

  /** Waits until no query, render or animation is pending. Requires `enableIdleTracking`. */
  async waitForIdle() {
    await this.page.evaluate((timeoutMs) => window.waitForIdle(timeoutMs), DEFAULT_TIMEOUT_MS);
  }

  async screenshot(name: string) {
    const path = join(SCREENSHOTS, `${name.replace(/[^\w/]+/g, "-").slice(0, 120)}.png`);
    await this.page.screenshot({ path, animations: "disabled" });
    return path;
  }

  private onScreen(locator: Locator) {
    return locator.filter({ visible: true }).locator(NOT_COVERED);
  }
}
