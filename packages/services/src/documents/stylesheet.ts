import type { Paper } from "@panetally/contracts/documents/constants";
import type { Language } from "@panetally/contracts/languages";

import { createAccentStyles } from "./accent-styles";
import type { Markup } from "./markup";
import { PAGE_MARGIN } from "./paper";

// Only fonts that a system has already: Apple's, then Android's and Linux's, then Windows's.
const LATIN_FONTS = ["Helvetica Neue", "Roboto", "Noto Sans", "Segoe UI"];
const SCRIPT_FONTS: Readonly<Partial<Record<Language, ReadonlyArray<string>>>> = {
  zh: ["PingFang SC", "Noto Sans CJK SC", "Microsoft YaHei"],
  ja: ["Hiragino Sans", "Noto Sans CJK JP", "Yu Gothic"],
  ko: ["Apple SD Gothic Neo", "Noto Sans CJK KR", "Malgun Gothic"],
  hi: ["Kohinoor Devanagari", "Noto Sans Devanagari", "Nirmala UI"],
};

const INK = "#262626";
const GREY = "#686868";
const HAIRLINE = "0.5pt solid #dcdcdc";
const GREEN = "#007a55";

const LAYOUT = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  padding: 0 1pt; color: ${INK}; font-size: 9.5pt; line-height: 1.5;
  font-variant-ligatures: no-common-ligatures;
}
body:lang(ko) { word-break: keep-all; }
h1, h2, p, dt { white-space: pre-line; overflow-wrap: anywhere; }
h2, th, .panes dt { color: ${GREY}; font-size: 8.5pt; font-weight: 400; }
h2 { margin-bottom: 2pt; break-after: avoid; }
dd, .figure { white-space: nowrap; font-variant-numeric: tabular-nums; }
.name { font-size: 11pt; font-weight: 600; }
.detail { color: ${GREY}; }

header { display: flex; align-items: baseline; gap: 32pt; }
header:has(.logo) { align-items: flex-start; }
.from { flex: 1; min-width: 0; }
.logo { display: block; max-width: 170pt; max-height: 56pt; margin-bottom: 8pt; }
.sender { display: flex; align-items: flex-start; gap: 12pt; }
.sender .seal { max-width: 60pt; max-height: 60pt; }
.from .name { margin-bottom: 4pt; font-size: 15pt; line-height: 1.35; }
.from .detail { font-size: 9pt; }
.heading { max-width: 48%; text-align: right; }
.heading p { font-size: 11pt; color: ${GREY}; }
h1 { font-size: 23pt; font-weight: 400; line-height: 1.25; }

.columns { display: flex; gap: 32pt; margin-top: 24pt; }
.columns > section, aside { flex: 1; }

.panes { display: flex; margin-top: 20pt; border: ${HAIRLINE}; break-inside: avoid; }
.panes div { flex: auto; padding: 10pt 12pt; border-right: ${HAIRLINE}; }
.panes dd { font-size: 10.5pt; line-height: 21pt; white-space: normal; }
.panes .total { border: 0; background: #f5f5f5; text-align: right; }
.panes .total dd { font-size: 15pt; font-weight: 600; white-space: nowrap; }
.panes .paidAt + .total { background: #ebf5f1; }
.panes .paidAt + .total * { color: ${GREEN}; }

.references { display: flex; flex-wrap: wrap; gap: 4pt 24pt; margin-top: 10pt; }
.references dt { color: ${GREY}; font-size: 8.5pt; }
.references dd { white-space: pre-line; overflow-wrap: anywhere; }

table { width: 100%; margin-top: 22pt; border-spacing: 0; }
tr, .ending { break-inside: avoid; }
.long { break-inside: auto; }
.ending:has(.long) { break-inside: auto; }
.continued td { padding-bottom: 0; border: 0; }
.continuation td { padding-top: 0; }
th { padding-bottom: 5pt; border-bottom: 1pt solid ${INK}; text-align: left; }
td { padding: 6pt 0; border-bottom: ${HAIRLINE}; vertical-align: baseline; }
td:first-child { width: 100%; }
.text:empty { height: 1.5em; }
td .detail { font-size: 8.5pt; }
.figure { padding-left: 22pt; text-align: right; }
.figure p { width: max-content; margin-left: auto; white-space: nowrap; }
.figure:not(:nth-last-child(-n + 2)) p { max-width: 90pt; white-space: pre-line; }

.captioning { break-after: avoid; }
.drawings div { display: grid; grid-template-columns: 1fr 1fr; gap: 12pt; padding-top: 4pt; }
.drawings figure { display: flex; align-items: center; gap: 8pt; min-width: 0; }
.drawings svg { flex: none; width: 104pt; height: 68pt; overflow: visible; }
.drawings figcaption { min-width: 0; }

.closing { break-before: avoid; }
.closing td { border: 0; }
.closing .columns { margin-top: 4pt; }
aside section { margin-top: 4pt; }
aside section + section, .remark { margin-top: 12pt; }
.totals { min-width: calc(50% - 16pt); max-width: 65%; }
.totals div { display: flex; justify-content: space-between; gap: 22pt; padding: 2.5pt 0; }
.totals dt { color: ${GREY}; }
.totals .total { font-size: 12pt; font-weight: 600; }
.totals small { font-size: 8pt; white-space: nowrap; }
.totals .total dt, .totals .fullPrice dt, .totals .balance dt { color: inherit; }
.totals [class^="deduction"] small { display: block; }
.totals .fullPrice, .totals .balance { font-weight: 600; }
.totals div + .fullPrice, .totals .balance { margin-top: 3pt; padding-top: 5pt; border-top: ${HAIRLINE}; }
.totals div + .total { margin-top: 6pt; padding-top: 7pt; border-top: 1pt solid ${INK}; }

.terms p { font-size: 8.5pt; }
.payment-code { display: flex; align-items: center; gap: 6pt; margin-top: 6pt; }
.payment-code svg { flex: none; margin-left: -8pt; shape-rendering: crispEdges; }
.payment-picture { max-width: 130pt; max-height: 170pt; }
.signatures { display: flex; align-items: flex-end; gap: 32pt; margin-top: 16pt; break-before: avoid; break-inside: avoid; }
.signatures .seal { display: block; max-width: 150pt; max-height: 70pt; }
.client-signature { flex: none; width: calc(50% - 16pt); margin-left: auto; }
.pad { height: 68pt; margin-bottom: 2pt; border: ${HAIRLINE}; }
.pad svg { width: 100%; height: 100%; fill: none; stroke: ${INK}; stroke-linecap: round; stroke-linejoin: round; }

.photo-page { break-before: page; }
.photos { display: grid; gap: 10pt 14pt; margin-top: 6pt; }
.photos.grid { grid-template-columns: 1fr 1fr; }
.photos figure { min-width: 0; break-inside: avoid; }
.photos figcaption { margin-top: 3pt; font-size: 8pt; line-height: 1.3; overflow-wrap: anywhere; }
.photo { display: block; max-width: 100%; max-height: 295pt; }
.grid .photo { max-height: 170pt; }
`;

// Every character is written as its code, so that none can end the string or the style.
const cssString = (text: string): string =>
  `"${Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)}`).join("")}"`;

type StyleOptions = {
  readonly accentColor: string | null;
  readonly language: Language;
  readonly paper: Paper;
  /** Stands at the foot of every page, opposite its number. */
  readonly footer: string;
};

export const stylesheet = ({ language, paper, accentColor, footer }: StyleOptions): Markup => {
  const fonts = [...LATIN_FONTS, ...(SCRIPT_FONTS[language] ?? [])].map((font) => `"${font}"`);
  const family = `font-family: ${fonts.join(", ")}, sans-serif;`;
  // The empty top box takes the place of the date and title that a browser would print there.
  return {
    html: `<style>
@page {
  size: ${paper}; margin: ${PAGE_MARGIN}pt; ${family} font-size: 8pt; color: ${GREY};
  @top-left { content: ""; }
  @bottom-left { content: ${cssString(footer)}; }
  @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; }
}
body { ${family} }${LAYOUT}${accentColor === null ? "" : createAccentStyles(accentColor)}</style>`,
  };
};
