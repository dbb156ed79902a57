/** Runs in the page. Lists text and controls that no scroll position brings into the safe area. */
export function findSafeAreaFaults(insets: { top: number; bottom: number }) {
  const MIN_SCROLLER_HEIGHT = 120;
  const faults = new Set<string>();
  const layer = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const scrollers = [...layer.querySelectorAll("div")].filter(
    (element) =>
      element.scrollHeight > element.clientHeight + 1 &&
      getComputedStyle(element).overflowY === "auto",
  );

  for (const { clientHeight } of scrollers) {
    if (clientHeight < MIN_SCROLLER_HEIGHT) faults.add(`Only ${clientHeight} px of height scroll`);
  }

  for (const element of layer.querySelectorAll("[dir=auto], [role=button], input, textarea")) {
    if (!element.checkVisibility()) continue;
    let { top, bottom } = element.getBoundingClientRect();
    for (const scroller of scrollers.filter((candidate) => candidate.contains(element))) {
      top += scroller.scrollTop;
      bottom -= scroller.scrollHeight - scroller.clientHeight - scroller.scrollTop;
    }
    const label = element.ariaLabel ?? element.textContent;
    if (top < insets.top - 1) faults.add(`Under the notch: ${label}`);
    if (bottom > innerHeight - insets.bottom + 1) faults.add(`Under the home bar: ${label}`);
  }
  return [...faults];
}
