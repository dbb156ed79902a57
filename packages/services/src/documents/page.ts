import { languageTag, type Localizer } from "@panetally/i18n/localizer";
import type { Paper } from "@panetally/i18n/regions";
import type { Translate } from "@panetally/i18n/translator";

import { markup, type Markup } from "./markup";
import { stylesheet } from "./stylesheet";
import type { DocumentView, Labelled, LineView, PartyView } from "./view";

const SHORT_REMARK = 300;

const detail = (text: string): Markup => markup`<p class="detail">${text}</p>`;

const party = ({ name, details }: PartyView): Markup =>
  markup`<p class="name">${name}</p>${details.map(detail)}`;

const section = (heading: string, body: Markup): Markup =>
  markup`<section><h2>${heading}</h2>${body}</section>`;

const entry = ({ key, label, value }: Labelled): Markup =>
  markup`<div class="${key}"><dt>${label}</dt><dd>${value}</dd></div>`;

const remark = ({ label, value }: Labelled): Markup => section(label, markup`<p>${value}</p>`);

const jobSection = ({ job }: DocumentView, t: Translate): Markup | null =>
  job &&
  section(
    t("document.job"),
    party({ name: job.title, details: job.site === null ? [] : [job.site] }),
  );

const lineRow = (line: LineView): Markup => markup`
<tr>
  <td><p>${line.description}</p>${line.sizes.map(detail)}</td>
  <td class="figure"><p>${line.quantity}</p></td>
  <td class="figure">${line.unitPrice}</td>
  <td class="figure">${line.amount}</td>
</tr>`;

// Beside the totals, short remarks never end up alone on a page. Long ones need its whole width.
const fitsBesideTotals = ({ value }: Labelled): boolean => value.length <= SHORT_REMARK;

const remarkBelow = (each: Labelled): Markup | null =>
  fitsBesideTotals(each) ? null : markup`<div class="remark">${remark(each)}</div>`;

// As the table's last row, the totals move to a new page whole and take a line with them.
const closingRow = ({ remarks, breakdown, total }: DocumentView): Markup => markup`
<tr class="closing">
  <td colspan="4">
    <div class="columns">
      <aside>${remarks.filter(fitsBesideTotals).map(remark)}</aside>
      <dl class="totals">${[...breakdown, total].map(entry)}</dl>
    </div>
  </td>
</tr>`;

const lineTable = (view: DocumentView, t: Translate): Markup => markup`
<table>
  <thead>
    <tr>
      <th>${t("document.description")}</th>
      <th class="figure">${t("document.quantity")}</th>
      <th class="figure">${t("document.unitPrice")}</th>
      <th class="figure">${t("document.amount")}</th>
    </tr>
  </thead>
  <tbody>${view.lines.map(lineRow)}${closingRow(view)}</tbody>
</table>`;

/** One self-contained HTML page: it loads nothing and runs nothing. */
export const documentPage = (
  view: DocumentView,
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
  <dl class="panes">${[...view.dates, { ...view.total, label: view.totalCaption }].map(entry)}</dl>
  ${lineTable(view, t)}
  ${view.remarks.map(remarkBelow)}
</body>
</html>`;
