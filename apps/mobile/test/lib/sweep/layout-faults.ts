/** Runs in the page. Lists text that is cut, split or off the side, and targets too small to tap. */
export function layoutFaults({ enlarged }: { enlarged: boolean }) {
  const faults = new Set<string>();
  const top = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const all = <Found extends Element>(selector: string) =>
    [...top.querySelectorAll<Found>(selector)].filter((element) => element.checkVisibility());
  const outside = (inner: DOMRect, outer: DOMRect) =>
    inner.left < outer.left - 1 || inner.right > outer.right + 1;
  // At twice the size, a long word can be wider than the phone, and has to wrap.
  const unbreakable = enlarged
    ? /\d[\d.,\u202f]*\d/g
    : /\d[\d.,\u202f]*\d|(?<!\S)\p{sc=Latin}{2,}(?!\S)/gu;

  const { fontSize } = getComputedStyle(document.documentElement);
  if (enlarged && fontSize !== "32px") faults.add(`The root font size is ${fontSize}, not 32px`);
  if (document.documentElement.scrollWidth > innerWidth) faults.add("The page scrolls sideways");

  const texts = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (texts.nextNode()) {
    const node = texts.currentNode as Text;
    const element = node.parentElement!;
    if (!element.checkVisibility()) continue;
    const boxesOf = (pattern: RegExp) =>
      Array.from(node.data.matchAll(pattern), ({ index, 0: { length } }) => {
        range.setStart(node, index);
        range.setEnd(node, index + length);
        return [...range.getClientRects()].filter(({ width }) => width > 0);
      });

    const words = boxesOf(/\S+/g).flat();
    for (let holder: Element | null = element; holder; holder = holder.parentElement) {
      // The strips of inch fractions and of stages are meant to scroll sideways.
      if (
        holder.querySelector(
          ":scope > [data-testid^=fraction-], :scope > * > [data-testid^=filter-stage-]",
        )
      )
        break;
      const box = holder.getBoundingClientRect();
      if (box.width > 0 && words.some((word) => outside(word, box)))
        faults.add(`Overflows: ${node.data}`);
    }
    if (
      getComputedStyle(element).overflowY !== "visible" &&
      element.scrollHeight > element.clientHeight + 1
    ) {
      faults.add(`Clipped: ${node.data}`);
    }
    if (
      boxesOf(unbreakable).some((boxes) =>
        boxes.some((box) => box.top >= boxes[0]!.top + box.height / 2),
      )
    ) {
      faults.add(`Split: ${node.data}`);
    }
  }

  const ruler = document.createElement("canvas").getContext("2d")!;
  for (const input of enlarged ? [] : all<HTMLInputElement>("input")) {
    ruler.font = getComputedStyle(input).font;
    const isNumber = ["decimal", "numeric"].includes(input.inputMode);
    const text = input.value === "" ? input.placeholder : isNumber ? input.value : "";
    if (ruler.measureText(text).width > input.clientWidth + 1) faults.add(`Clipped: ${text}`);
  }

  for (const target of all<HTMLElement>("[role=button], [role=tab], [role=radio], [role=switch]")) {
    // Twelve bars cannot each be 44 wide. The arrows beside the chart reach the same months.
    if (target.dataset.testid?.startsWith("bar-")) continue;
    if (Math.min(target.offsetWidth, target.offsetHeight) < 44) {
      faults.add(`Too small to tap: ${target.ariaLabel ?? target.textContent}`);
    }
  }

  const FILLED_COLORS = ["rgb(38, 38, 38)", "rgb(245, 245, 245)"];
  const filledLabels = all<HTMLElement>("[role=button]")
    .filter((button) => FILLED_COLORS.includes(getComputedStyle(button).backgroundColor))
    .map((button) => button.ariaLabel ?? button.textContent);
  if (filledLabels.length > 1) faults.add(`Several filled buttons: ${filledLabels.join(", ")}`);

  for (const label of enlarged ? [] : all<HTMLElement>("[role=button] > [dir=auto]:last-child")) {
    const { lineHeight, textAlign } = getComputedStyle(label);
    const isButtonLabel =
      textAlign === "center" && getComputedStyle(label.parentElement!).flexDirection === "row";
    if (isButtonLabel && label.offsetHeight > 2 * parseFloat(lineHeight)) {
      faults.add(`A button's label has more than two lines: ${label.textContent}`);
    }
  }

  // A label that wraps moves its input down by one line.
  const MAX_LABEL_OFFSET = 30;
  const inputBoxes = all<HTMLInputElement>("input").map((input) => ({
    label: input.ariaLabel,
    top: input.getBoundingClientRect().top,
  }));
  for (const [index, { label, top }] of enlarged ? [] : inputBoxes.entries()) {
    const offset = Math.abs(top - (inputBoxes[index - 1]?.top ?? top));
    if (offset > 4 && offset < MAX_LABEL_OFFSET)
      faults.add(`Not level with its neighbour: ${label}`);
  }

  const tabLines = new Set(all<HTMLElement>("[role=tab]").map((tab) => tab.offsetTop));
  if (tabLines.size > 1 && !enlarged) faults.add("The tabs do not fit on one line");
  return [...faults];
}
