import { formatAmountInWords } from "@panetally/i18n/amount-in-words";

import { markup, type Markup } from "./markup";
import {
  renderPaymentCode,
  renderPhotoPage,
  renderSignatures,
  type PageContext,
} from "./page-graphics";
import {
  renderDocument,
  renderEntry,
  renderHeader,
  renderParty,
  renderRemark,
  renderSection,
} from "./page-parts";
import { createLineTable, renderTable } from "./page-table";
import type { Labelled, PageView, TabularView } from "./page-view";
import type { DocumentView } from "./view";

const MAX_SHORT_REMARK_LENGTH = 300;
const MAX_SHORT_REMARK_LINES = 8;

// Beside the totals, short remarks never end up alone on a page. Long ones need its whole width.
const fitsBesideTotals = ({ key, value }: Labelled): boolean =>
  key !== "terms" &&
  value.length <= MAX_SHORT_REMARK_LENGTH &&
  value.split("\n").length <= MAX_SHORT_REMARK_LINES;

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

export function renderPage(view: DocumentView | TabularView, context: PageContext): Markup {
  const { references = [] } = view;
  const longRemarks = view.remarks.filter((remark) => !fitsBesideTotals(remark));
  const body = markup`
  ${renderHeader(view, context)}
  ${renderRecipient(view, context)}
  <dl class="panes">${[...view.facts, view.headline].map(renderEntry)}</dl>
  ${references.length === 0 ? null : markup`<dl class="references">${references.map(renderEntry)}</dl>`}
  ${renderTables(view, context)}
  ${longRemarks.map((remark) => markup`<div class="remark ${remark.key}">${renderRemark(remark)}</div>`)}
  ${renderSignatures(view, context)}
  ${renderPhotoPage(view, context)}`;
  return renderDocument(view, context.localizer, body);
}
