import {
  getPlanMeasure,
  type LabelledLayout,
  labelLayouts,
} from "@panetally/contracts/cutting/labelled-layouts";
import {
  calculateWastePercent,
  countWholeStock,
  listPlanPieces,
  listUsedOffcuts,
} from "@panetally/contracts/cutting/plans";
import { countPieces } from "@panetally/contracts/cutting/problem";
import type { CutPlan } from "@panetally/contracts/cutting/records";
import type { CutPlanId } from "@panetally/contracts/ids";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import { getStockShape } from "@panetally/contracts/stock/whole-stock";
import {
  describeCut,
  describeSource,
  describeStockCount,
  describeTrim,
  getPieceName,
  listLegendLines,
  type PlanContext,
} from "@panetally/i18n/cutting-text";
import type { Localizer } from "@panetally/i18n/localizer";
import * as Effect from "effect/Effect";

import { type Action, getRecordOrFail, transact } from "../action";
import { type DiagramOptions, renderCutSvg } from "../documents/cut-svg";
import { readImages } from "../documents/load-printable";
import { type Markup, markup } from "../documents/markup";
import type { Printable } from "../documents/printable";
import { renderWorksheet } from "../documents/worksheet";

/** In CSS pixels, which fit both A4 and Letter. The colours also tell apart in black and white. */
const PRINT_DIAGRAM: DiagramOptions = {
  maxSize: { width: 650, height: 400 },
  copyIndex: null,
  numbersCuts: true,
  colors: {
    line: "#000000",
    piece: "#ffffff",
    offcut: "#d3ecdc",
    hatch: "#8c8c8c",
    cut: "#000000",
    background: "#ffffff",
  },
};

const STYLES: Markup = {
  html: `<style>
.layout { margin-top: 18pt; }
.layout + .layout, .layout figure { break-inside: avoid; }
.layout svg { display: block; margin: 4pt 0; }
.cuts { columns: 3; column-gap: 12pt; font-size: 9pt; line-height: 1.3; margin-top: 6pt; list-style: none; }
.cuts li { padding: 2pt 0 2pt 15pt; position: relative; break-inside: avoid; overflow-wrap: anywhere; }
.cuts li::before { content: ""; position: absolute; left: 0; top: 3pt; width: 9pt; height: 9pt; border: 0.7pt solid; }
.cuts .detail { font-size: 8pt; }
.cuts span { padding: 0 4pt; border-radius: 6pt; background: #000000; color: #ffffff; font-size: 8pt; }
.labels { break-before: page; }
.labels div { display: grid; grid-template-columns: repeat(3, 1fr); }
.labels figure { min-width: 0; min-height: 76pt; padding: 7pt 9pt; outline: 0.5pt dashed #8c8c8c; break-inside: avoid; }
</style>`,
};

function renderLayout(layout: LabelledLayout, context: PlanContext): Markup {
  const trim = describeTrim(layout, context);
  // A bar's cuts already name every piece.
  const needsLegend = getStockShape(context.stockSize) === "sheet" || layout.cuts.length === 0;
  const legend = needsLegend ? listLegendLines(layout, null, context) : [];
  const cuts = layout.cuts.map((cut, index) => {
    const { instruction, region, result } = describeCut(cut, layout, null, context);
    return markup`<li><span>${String(index + 1)}</span> <b>${instruction}</b><p class="detail">${[region, result].filter(Boolean).join(" · ")}</p></li>`;
  });
  return markup`<section class="layout"><figure><p class="name">${describeSource(layout, context)}</p>${renderCutSvg(layout, context, PRINT_DIAGRAM)}</figure>
${legend.map((line) => markup`<p>${line}</p>`)}${trim === null ? null : markup`<p><b>${trim}</b></p>`}<ol class="cuts">${cuts}</ol></section>`;
}

const renderLabel = (title: string, size: string, ...details: ReadonlyArray<string>): Markup =>
  markup`<figure><p class="name">${title}</p><p class="name">${size}</p>${details.map((detail) => markup`<p class="detail">${detail}</p>`)}</figure>`;

/** One for each piece in the order of cutting, then one for each offcut that has its code. */
function renderLabels(
  layouts: ReadonlyArray<LabelledLayout>,
  { newOffcuts }: CutPlan,
  names: { readonly material: string; readonly jobs: ReadonlyMap<string, string> },
  { t, format }: Localizer,
): Markup {
  const pieceLabels = layouts.flatMap(({ count, placements }) =>
    Array.from({ length: count }, (_, copyIndex) =>
      placements.map(({ mark, pieces }) => {
        const piece = pieces[copyIndex];
        if (!piece) return null;
        const title = [mark, getPieceName(piece)].filter(Boolean).join(" · ");
        const jobTitle = names.jobs.get(piece.jobId) ?? "";
        return renderLabel(
          title,
          format.sides(piece.sides, piece.measure),
          jobTitle,
          names.material,
        );
      }),
    ),
  );
  const offcutLabels = newOffcuts.map(({ code, sides, measure }) =>
    renderLabel(
      `${t("cutting.offcuts.one")} ${code}`,
      format.sides(sides, measure),
      names.material,
    ),
  );
  return markup`<section class="labels"><h2>${t("cutting.labels")}</h2><div>${pieceLabels}${offcutLabels}</div></section>`;
}

export const loadCutPlanPage = (id: CutPlanId, localizer: Localizer): Action<Printable> =>
  transact(
    Effect.fnUntraced(function* (transaction) {
      const { t, format } = localizer;
      const plan = yield* getRecordOrFail(transaction, "cutPlan", id);
      const material = yield* getRecordOrFail(transaction, "material", plan.materialId);
      const cutLists = yield* transaction.list("cutList", { cutPlanId: id });
      const jobs = yield* Effect.forEach(cutLists, ({ jobId }) =>
        getRecordOrFail(transaction, "job", jobId),
      );
      const settings = yield* getRecordOrFail(transaction, "settings", SINGLETON_ID);
      const images = yield* readImages(transaction, { letterhead: null, settings });

      const pieces = listPlanPieces(cutLists);
      const context = {
        stockSize: plan.stockSize,
        measure: getPlanMeasure(plan, pieces),
        localizer,
      };
      const layouts = labelLayouts(plan, cutLists);
      const names = {
        material: material.name,
        jobs: new Map(jobs.map((job) => [job.id, job.title])),
      };
      const jobTitles = format.list(jobs.map(({ title }) => title));
      const stockCount = {
        stock: plan.stockSize,
        wholeCount: countWholeStock(plan),
        offcutCount: listUsedOffcuts(plan).length,
      };
      return renderWorksheet(
        {
          title: t("cutting.title"),
          number: material.name,
          name: `${t("cutting.title")} ${material.name}`,
          parties: [],
          facts: [
            { key: "job", label: t("document.job"), value: jobTitles },
            {
              key: "pieces",
              label: t("inventory.sizes.pieces"),
              value: format.count(countPieces(pieces)),
            },
            {
              key: "stock",
              label: t("cutting.uses"),
              value: describeStockCount(stockCount, localizer),
            },
            {
              key: "waste",
              label: t("cutting.waste"),
              value: format.percent(calculateWastePercent(plan)),
            },
          ],
          content: markup`${STYLES}${layouts.map((layout) => renderLayout(layout, context))}${renderLabels(layouts, plan, names, localizer)}`,
          remarks: [],
        },
        { settings, localizer, images },
      );
    }),
  );
