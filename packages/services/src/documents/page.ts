import { formatAmountInWords } from "@panetally/i18n/amount-in-words";
import { languageTag } from "@panetally/i18n/localizer";

import { markup, type Markup } from "./markup";
import {
  renderImage,
  renderPaymentCode,
  renderPhotoPage,
  renderSignatures,
  type PageContext,
} from "./page-graphics";
import { createLineTable, renderTable } from "./page-table";
import type { Labelled, PageView, PartyView, TabularView } from "./page-view";
import { stylesheet } from "./stylesheet";
import type { DocumentView } from "./view";

const MAX_SHORT_REMARK_LENGTH = 300;
const MAX_SHORT_REMARK_LINES = 8;

const renderParty = ({ name, details }: PartyView): Markup =>
  markup`<p class="name">${name}</p>${details.map((detail) => markup`<p class="detail">${detail}</p>`)}`;

const renderSection = (heading: string, body: Markup): Markup =>
  markup`<section><h2>${heading}</h2>${body}</section>`;

const renderEntry = ({ key, label, note, value }: Labelled): Markup =>
  markup`<div class="${key}"><dt>${label}${note === undefined ? null : markup` <small>${note}</small>`}</dt><dd>${value}</dd></div>`;

const renderRemark = ({ label, value }: Labelled): Markup =>
  renderSection(label, markup`<p>${value}</p>`);

// Beside the totals, short remarks never end up alone on a page. Long ones need its whole width.
const fitsBesideTotals = ({ key, value }: Labelled): boolean =>
  key !== "terms" &&
  value.length <= MAX_SHORT_REMARK_LENGTH &&
  value.split("\n").length <= MAX_SHORT_REMARK_LINES;

function renderHeader({ from, title, number, setup }: PageView, context: PageContext): Markup {
  const seal = setup.pageOptions.isSealBesideName
    ? renderImage("seal", setup.branding.sealId, context)
    : null;
  return markup`
<header>
  <div class="from">${renderImage("logo", setup.branding.logoId, context)}<div class="sender"><div>${renderParty(from)}</div>${seal}</div></div>
  <div class="heading"><h1>${title}</h1><p>${number}</p></div>
</header>`;
}

function renderRecipient({ to, toLabel, job }: PageView, { localizer }: PageContext): Markup {
  const jobSection =
    job &&
    renderSection(
      localizer.t("document.job"),
      renderParty({ name: job.title, details: job.site === null ? [] : [job.site] }),
    );
  return markup`<div class="columns">${renderSection(toLabel, renderParty(to))}${jobSection}</div>`;
}

function renderAmountInWords(
  { setup, totalAmount }: PageView,
  { localizer, currency }: PageContext,
): Markup | null {
  if (!setup.pageOptions.isAmountInWordsShown || totalAmount === undefined) return null;
  return renderRemark({
    key: "words",
    label: localizer.t("document.inWords"),
    value: formatAmountInWords(totalAmount, currency.code, localizer),
  });
}

const renderClosing = (view: PageView, context: PageContext): Markup => markup`
<div class="columns">
  <aside>${renderAmountInWords(view, context)}${view.remarks.filter(fitsBesideTotals).map(renderRemark)}${renderPaymentCode(view, context)}</aside>
  <dl class="totals">${[...view.breakdown, view.total, ...view.afterTotal].map(renderEntry)}</dl>
</div>`;

function renderTables(view: DocumentView | TabularView, context: PageContext): Markup {
  const { t } = context.localizer;
  const closing = renderClosing(view, context);
  if ("table" in view) return renderTable(view.table, closing);
  const options =
    view.options.length === 0 ? null : renderTable(createLineTable(view, "options", t), null);
  return markup`${renderTable(createLineTable(view, "lines", t), closing)}${options}`;
}

/** One self-contained HTML page: it loads nothing and runs nothing. */
export function renderPage(view: DocumentView | TabularView, context: PageContext): Markup {
  const { language } = context.localizer;
  const { pageOptions, branding } = view.setup;
  const { references = [] } = view;
  const longRemarks = view.remarks.filter((remark) => !fitsBesideTotals(remark));
  return markup`<!DOCTYPE html>
<html lang="${languageTag(language)}">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${view.name}</title>
  ${stylesheet({ language, paper: pageOptions.paper, accentColor: branding.accentColor, footer: view.name })}
</head>
<body>
  ${renderHeader(view, context)}
  ${renderRecipient(view, context)}
  <dl class="panes">${[...view.facts, view.headline].map(renderEntry)}</dl>
  ${references.length === 0 ? null : markup`<dl class="references">${references.map(renderEntry)}</dl>`}
  ${renderTables(view, context)}
  ${longRemarks.map((remark) => markup`<div class="remark ${remark.key}">${renderRemark(remark)}</div>`)}
  ${renderSignatures(view, context)}
  ${renderPhotoPage(view, context)}
</body>
</html>`;
}
