import { PAGE_MARGIN, PAPER_SIZES } from "./paper";
import type { Printable } from "./printable";

const PIXELS_PER_POINT = 96 / 72;

export type Preview = {
  readonly html: string;
  /** The paper's, in CSS pixels. */
  readonly width: number;
};

/** The page with its paper's width and margins, for a web view. Only printing breaks it into sheets. */
export function createPreview({ html, paper }: Printable): Preview {
  const size = PAPER_SIZES[paper];
  const width = Math.round(size.width * PIXELS_PER_POINT);
  const style = `<style>
html { background: #fff; }
body { max-width: ${width}px; min-height: ${size.height}pt; padding: ${PAGE_MARGIN}pt; }
.photo-page { margin: ${PAGE_MARGIN}pt -${PAGE_MARGIN}pt 0; padding: ${PAGE_MARGIN}pt ${PAGE_MARGIN}pt 0; border-top: 12pt solid #dcdcdc; }
</style>`;
  // The user's text is escaped, so each of these occurs first where the page's own head has it.
  return {
    width,
    html: html
      .replace("width=device-width, initial-scale=1", `width=${width}`)
      .replace("</head>", `${style}</head>`),
  };
}
