import { languageTag, type Localizer } from "@panetally/i18n/localizer";
import type { Paper } from "@panetally/i18n/regions";
import type { Translate } from "@panetally/i18n/translator";

import { markup, type Markup } from "./markup";
import type { Labelled, PageView, PartyView, TableView, TabularView } from "./page-view";
import { stylesheet } from "./stylesheet";
import type { DocumentView, LineView } from "./view";

const SHORT_REMARK = 300;

const detail = (text: string): Markup => markup`<p class="detail">${text}</p>`;

const party = ({ name, details }: PartyView): Markup =>
  markup`<p class="name">${name}</p>${details.map(detail)}`;

const section = (heading: string, body: Markup): Markup =>
  markup`<section><h2>${heading}</h2>${body}</section>`;

const entry = ({ key, label, note, value }: Labelled): Markup =>
  markup`<div class="${key}"><dt>${label}${note === undefined ? null : markup` <small>${note}</small>`}</dt><dd>${value}</dd></div>`;

const remark = ({ label, value }: Labelled): Markup => section(label, markup`<p>${value}</p>`);

const jobSection = ({ job }: PageView, t: Translate): Markup | null =>
  job &&
  section(
    t("document.job"),
    party({ name: job.title, details: job.site === null ? [] : [job.site] }),
  );

const renderRow = ({ text, details, figures }: TableView["rows"][number]): Markup => markup`
<tr>
  <td><p>${text}</p>${details.map(detail)}</td>
  ${figures.map((figure) => markup`<td class="figure">${figure}</td> `)}
</tr>`;

const renderLine = (line: LineView): Markup => markup`
<tr>
  <td><p>${line.description}</p>${line.sizes.map(detail)}${line.tax && detail(line.tax)}</td>
  <td class="figure"><p>${line.quantity}</p></td>
  <td class="figure">${line.unitPrice}</td>
  <td class="figure">${line.amount}</td>
</tr>`;

// Beside the totals, short remarks never end up alone on a page. Long ones need its whole width.
const fitsBesideTotals = ({ value }: Labelled): boolean => value.length <= SHORT_REMARK;

const remarkBelow = (each: Labelled): Markup | null =>
  fitsBesideTotals(each) ? null : markup`<div class="remark">${remark(each)}</div>`;

// As the table's last row, the totals move to a new page whole and take a line with them.
const closingRow = (
  { remarks, breakdown, total, afterTotal }: PageView,
  columnCount: number,
): Markup => markup`
<tr class="closing">
  <td colspan="${String(columnCount)}">
    <div class="columns">
      <aside>${remarks.filter(fitsBesideTotals).map(remark)}</aside>
      <dl class="totals">${[...breakdown, total, ...afterTotal].map(entry)}</dl>
    </div>
  </td>
</tr>`;

const renderTable = (
  [textHeading = "", ...figureHeadings]: TableView["headings"],
  rows: ReadonlyArray<Markup>,
): Markup => markup`
<table>
  <thead>
    <tr><th>${textHeading}</th> ${figureHeadings.map((heading) => markup`<th class="figure">${heading}</th> `)}</tr>
  </thead>
  <tbody>${rows}</tbody>
</table>`;

function renderLineTables(view: DocumentView, t: Translate): ReadonlyArray<Markup> {
  const figureHeadings = view.isTaxIncluded
    ? [t("document.quantity"), t("document.unitPriceWithTax"), t("payments.amount")]
    : [t("document.quantity"), t("document.unitPrice"), t("document.amount")];
  const headings = [t("document.description"), ...figureHeadings];
  const lineTable = renderTable(headings, [
    ...view.lines.map(renderLine),
    closingRow(view, headings.length),
  ]);
  if (view.options.length === 0) return [lineTable];
  return [
    lineTable,
    renderTable([t("document.options"), ...figureHeadings], view.options.map(renderLine)),
  ];
}

const renderEntryTable = (view: TabularView): Markup =>
  renderTable(view.table.headings, [
    ...view.table.rows.map(renderRow),
    closingRow(view, view.table.headings.length),
  ]);

/** One self-contained HTML page: it loads nothing and runs nothing. */
export const documentPage = (
  view: DocumentView | TabularView,
  { t, language }: Localizer,
  paper: Paper,
): Markup =>
  markup`<!DOCTYPE html>
<html lang="${languageTag(language)}">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${view.name}</title>
  ${stylesheet({ language, paper, footer: view.name })}
</head>
<body>
  <header>
    <div class="from">${party(view.from)}</div>
    <div class="heading"><h1>${view.title}</h1><p>${view.number}</p></div>
  </header>
  <div class="columns">${section(view.toLabel, party(view.to))}${jobSection(view, t)}</div>
  <dl class="panes">${[...view.facts, view.headline].map(entry)}</dl>
  ${"table" in view ? renderEntryTable(view) : renderLineTables(view, t)}
  ${view.remarks.map(remarkBelow)}
</body>
</html>`;
