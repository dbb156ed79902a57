import type { App } from "../app";

const MAX_PAGE_COUNT = 4;
// A page that would add no more than this is left out.
const END_PADDING = 100;

/** Runs in the page. Returns the top layer's outermost element that scrolls vertically. */
function findScroller() {
  const layer = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  return [...layer.querySelectorAll("div")].find(
    (element) =>
      element.scrollHeight > element.clientHeight + 1 &&
      getComputedStyle(element).overflowY === "auto",
  );
}

/** Saves the top of a screen as `name`, and what scrolls into view as `name-2` and so on. */
export async function captureScreen(app: App, name: string) {
  const scroller = (await app.page.evaluateHandle(findScroller)).asElement();
  if (scroller === null) {
    await app.screenshot(name);
    return;
  }

  const { scrollTop, scrollHeight, clientHeight } = await scroller.evaluate(
    ({ scrollTop, scrollHeight, clientHeight }) => ({ scrollTop, scrollHeight, clientHeight }),
  );
  const scrollTo = (top: number) =>
    scroller.evaluate((element, y) => void (element.scrollTop = y), top);
  const pageCount = Math.min(
    MAX_PAGE_COUNT,
    Math.ceil((scrollHeight - END_PADDING) / clientHeight),
  );
  for (let index = 0; index < pageCount; index++) {
    await scrollTo(index * clientHeight);
    await app.screenshot(index === 0 ? name : `${name}-${index + 1}`);
  }
  await scrollTo(scrollTop);
}
