import type { Settings } from "@panetally/contracts/settings/records";
import type { Localizer } from "@panetally/i18n/localizer";

import { type Markup, markup } from "./markup";
import type { PageImages } from "./page-graphics";
import {
  renderDocument,
  renderEntry,
  renderHeader,
  renderParty,
  renderRemark,
  renderSection,
} from "./page-parts";
import { renderTable } from "./page-table";
import { createPartyView, type Labelled, type PartyView, type TableView } from "./page-view";
import { toFileName, type Printable } from "./printable";

/** A page without money, such as a survey, an order or a cut plan, as finished text. */
export type WorksheetView = {
  readonly title: string;
  /** Printed under the title. */
  readonly number: string;
  /** For the footer and the file name. */
  readonly name: string;
  readonly parties: ReadonlyArray<PartyView & { readonly heading: string }>;
  readonly facts: ReadonlyArray<Labelled>;
  readonly content: TableView | Markup;
  readonly remarks: ReadonlyArray<Labelled>;
};

type WorksheetContext = {
  readonly settings: Settings;
  readonly localizer: Localizer;
  readonly images: PageImages;
};

/** A worksheet is never frozen: it takes the business's current details. */
export function renderWorksheet(view: WorksheetView, context: WorksheetContext): Printable {
  const { settings, localizer } = context;
  const from = createPartyView(settings.business, settings.branding, localizer);
  const body = markup`
  ${renderHeader({ ...view, from, setup: settings }, context)}
  <div class="columns">${view.parties.map((party) => renderSection(party.heading, renderParty(party)))}</div>
  <dl class="references">${view.facts.map(renderEntry)}</dl>
  ${"html" in view.content ? view.content : renderTable(view.content, null)}
  ${view.remarks.map((remark) => markup`<div class="remark">${renderRemark(remark)}</div>`)}`;
  return {
    html: renderDocument({ name: view.name, setup: settings }, localizer, body).html,
    fileName: toFileName(view.name),
    paper: settings.pageOptions.paper,
  };
}
