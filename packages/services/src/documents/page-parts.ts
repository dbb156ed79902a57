import { languageTag, type Localizer } from "@panetally/i18n/localizer";

import { markup, type Markup } from "./markup";
import { renderImage, type PageContext } from "./page-graphics";
import type { PageSetup } from "./page-setup";
import type { Labelled, PageView, PartyView } from "./page-view";
import { stylesheet } from "./stylesheet";

type StyledView = { readonly setup: Pick<PageSetup, "branding" | "pageOptions"> };

export const renderParty = ({ name, details }: PartyView): Markup =>
  markup`<p class="name">${name}</p>${details.map((detail) => markup`<p class="detail">${detail}</p>`)}`;

export const renderSection = (heading: string, body: Markup): Markup =>
  markup`<section><h2>${heading}</h2>${body}</section>`;

export const renderEntry = ({ key, label, note, value }: Labelled): Markup =>
  markup`<div class="${key}"><dt>${label}${note === undefined ? null : markup` <small>${note}</small>`}</dt><dd>${value}</dd></div>`;

export const renderRemark = ({ label, value }: Labelled): Markup =>
  renderSection(label, markup`<p>${value}</p>`);

export function renderHeader(
  { from, title, number, setup }: StyledView & Pick<PageView, "from" | "title" | "number">,
  context: Pick<PageContext, "images">,
): Markup {
  const seal = setup.pageOptions.isSealBesideName
    ? renderImage("seal", setup.branding.sealId, context)
    : null;
  return markup`
<header>
  <div class="from">${renderImage("logo", setup.branding.logoId, context)}<div class="sender"><div>${renderParty(from)}</div>${seal}</div></div>
  <div class="heading"><h1>${title}</h1><p>${number}</p></div>
</header>`;
}

/** One self-contained HTML page: it loads nothing and runs nothing. */
export function renderDocument(
  { name, setup: { pageOptions, branding } }: StyledView & Pick<PageView, "name">,
  { language }: Localizer,
  body: Markup,
): Markup {
  return markup`<!DOCTYPE html>
<html lang="${languageTag(language)}">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${name}</title>
  ${stylesheet({ language, paper: pageOptions.paper, accentColor: branding.accentColor, footer: name })}
</head>
<body>${body}
</body>
</html>`;
}
