/**
 * Runs in the page. Playwright clicks faster than a user, so the app would treat consecutive clicks
 * as a double tap. Adds one second to `timeStamp` for each click, except the second of a double click.
 */
export function offsetClickTimestamps() {
  let offsetMs = 0;
  window.addEventListener(
    "mousedown",
    ({ detail: clickCount }) => {
      if (clickCount === 1) offsetMs += 1000;
    },
    { capture: true },
  );
  for (const eventType of ["mouseup", "click"]) {
    window.addEventListener(
      eventType,
      (event) => Object.defineProperty(event, "timeStamp", { value: event.timeStamp + offsetMs }),
      { capture: true },
    );
  }
}
