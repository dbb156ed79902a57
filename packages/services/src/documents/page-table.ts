import type { Translate } from "@panetally/i18n/translator";
import * as Arrays from "effect/Array";

import { markup, type Markup } from "./markup";
import { PRINT_COLORS, renderOpeningSvg } from "./opening-svg";
import type { TableView } from "./page-view";
import { formatSizeView, type SizeView } from "./size-views";
import type { DocumentView, LineView } from "./view";

type Row = TableView["rows"][number];

// A row of up to this many lines stays on one page. A longer one is split, so that it fills the page.
const MAX_UNSPLIT_LINES = 6;
const CHARACTERS_PER_LINE = 40;

const DRAWING_BOX = { width: 104, height: 68 };
const DRAWINGS_PER_ROW = 2;

type TextLine = { readonly text: string; readonly className: string };

const renderDrawing = ({ label, details, drawing }: SizeView): Markup => markup`
<figure>${drawing && renderOpeningSvg(drawing, DRAWING_BOX, PRINT_COLORS)}<figcaption><p>${label}</p>${details.map((detail) => markup`<p class="detail">${detail}</p>`)}</figcaption></figure>`;

function renderDrawingRows({ drawings = [], figures }: Row): ReadonlyArray<Markup> {
  const chunks = Arrays.chunksOf(drawings, DRAWINGS_PER_ROW);
  return chunks.map(
    (chunk, index) => markup`
<tr class="${index < chunks.length - 1 ? "drawings continuation continued" : "drawings continuation"}">
  <td colspan="${String(figures.length + 1)}"><div>${chunk.map(renderDrawing)}</div></td>
</tr>`,
  );
}

/** One `<tr>` for a short row, and several for a long one. */
function renderTextRows({ text, details, figures, drawings = [] }: Row): ReadonlyArray<Markup> {
  const lines: ReadonlyArray<TextLine> = [
    ...text.split("\n").map((line) => ({ text: line, className: "text" })),
    ...details.map((detail) => ({ text: detail, className: "detail" })),
  ];
  const lineCount = lines.reduce(
    (count, line) => count + Math.max(1, Math.ceil(line.text.length / CHARACTERS_PER_LINE)),
    0,
  );
  const parts = lineCount <= MAX_UNSPLIT_LINES ? [lines] : lines.map((line) => [line]);
  return parts.map((part, index) => {
    const isLong = part.some((line) => line.text.length > MAX_UNSPLIT_LINES * CHARACTERS_PER_LINE);
    const classes = [
      index > 0 && "continuation",
      (index < parts.length - 1 || drawings.length > 0) && "continued",
      drawings.length > 0 && "captioning",
      isLong && "long",
    ];
    return markup`
<tr class="${classes.filter(Boolean).join(" ")}">
  <td>${part.map((line) => markup`<p class="${line.className}">${line.text}</p>`)}</td>
  ${figures.map((figure) => markup`<td class="figure"><p>${index === 0 ? figure : null}</p></td> `)}
</tr>`;
  });
}

/** `closing` ends the table. It shares a body with the last row, so that it never starts a page. */
export function renderTable(
  { headings: [textHeading = "", ...figureHeadings], rows }: TableView,
  closing: Markup | null,
): Markup {
  const tableRows = rows.flatMap((row) => [...renderTextRows(row), ...renderDrawingRows(row)]);
  const closingRow =
    closing &&
    markup`<tr class="closing"><td colspan="${String(figureHeadings.length + 1)}">${closing}</td></tr>`;
  return markup`
<table>
  <thead>
    <tr><th>${textHeading}</th> ${figureHeadings.map((heading) => markup`<th class="figure">${heading}</th> `)}</tr>
  </thead>
  <tbody>${tableRows.slice(0, -1)}</tbody>
  <tbody class="ending">${tableRows.slice(-1)}${closingRow}</tbody>
</table>`;
}

export function createLineTable(
  view: DocumentView,
  kind: "lines" | "options",
  t: Translate,
): TableView {
  const hasCodes = view[kind].some(({ code }) => code !== null);
  const createRow = (line: LineView): Row => ({
    text: line.description,
    details: [
      ...line.sizes.filter(({ drawing }) => drawing === null).map(formatSizeView),
      ...(line.tax === null ? [] : [line.tax]),
    ],
    drawings: line.sizes.filter(({ drawing }) => drawing !== null),
    figures: [...(hasCodes ? [line.code ?? ""] : []), line.quantity, line.unitPrice, line.amount],
  });
  return {
    headings: [
      t(kind === "lines" ? "document.description" : "document.options"),
      ...(hasCodes ? [view.codeLabel] : []),
      t("document.quantity"),
      ...(view.isTaxIncluded
        ? [t("document.unitPriceWithTax"), t("payments.amount")]
        : [t("document.unitPrice"), t("document.amount")]),
    ],
    rows: view[kind].map(createRow),
  };
}
