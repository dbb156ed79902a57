import type { JobId } from "@panetally/contracts/ids";
import { getSiteAddress } from "@panetally/contracts/jobs/site";
import { sumOf } from "@panetally/contracts/numbers";
import { sumOpeningAreas } from "@panetally/contracts/openings/area";
import type { Opening } from "@panetally/contracts/openings/records";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import type { Localizer } from "@panetally/i18n/localizer";
import { describeStyle } from "@panetally/i18n/opening-text";
import * as Arrays from "effect/Array";
import * as Effect from "effect/Effect";

import { getRecordOrFail, transact, type Action } from "../action";
import { today } from "../environment";
import { readImages } from "./load-printable";
import { toDrawnOpening } from "./opening-svg";
import type { TableView } from "./page-view";
import type { Printable } from "./printable";
import type { SizeView } from "./size-views";
import { renderWorksheet } from "./worksheet";

function createOpeningView(opening: Opening, localizer: Localizer): SizeView {
  const { label, width, height, measure, style, note } = opening;
  const row = { ...opening, sides: [width, height] };
  return {
    label,
    details: [
      localizer.format.sizeRow(row, measure),
      describeStyle(style, localizer),
      ...(note === null ? [] : [note]),
    ],
    drawing: toDrawnOpening(row, measure, localizer),
  };
}

function createProductRow(
  name: string,
  openings: ReadonlyArray<Opening>,
  localizer: Localizer,
): TableView["rows"][number] {
  const { format } = localizer;
  const area = sumOpeningAreas(openings);
  return {
    text: name,
    details: [],
    figures: [
      format.count(sumOf(openings.map(({ pieces }) => pieces))),
      format.quantityOf(area.quantity, area.unit),
    ],
    drawings: openings.map((opening) => createOpeningView(opening, localizer)),
  };
}

/** The job's openings by product, without any price. It is for the installer's own people, so in the app's language. */
export const loadSurveySheet = (jobId: JobId, localizer: Localizer): Action<Printable> =>
  transact(
    Effect.fnUntraced(function* (transaction) {
      const { t, format } = localizer;
      const settings = yield* getRecordOrFail(transaction, "settings", SINGLETON_ID);
      const job = yield* getRecordOrFail(transaction, "job", jobId);
      const client = yield* getRecordOrFail(transaction, "client", job.clientId);
      const openings = yield* transaction.list("opening", { jobId });

      const rows: Array<TableView["rows"][number]> = [];
      for (const group of Object.values(
        Arrays.groupBy(openings, ({ productId }) => String(productId)),
      )) {
        const [{ productId }] = group;
        const product = productId && (yield* getRecordOrFail(transaction, "product", productId));
        rows.push(createProductRow(product?.name ?? t("survey.openings"), group, localizer));
      }
      const site = getSiteAddress(job, client);
      const view = {
        title: t("survey.title"),
        number: format.day(yield* today),
        name: `${t("survey.title")} ${job.title}`,
        parties: [
          { heading: t("document.job"), name: job.title, details: site === null ? [] : [site] },
          { heading: t("document.client"), name: client.name, details: [] },
        ],
        facts: [],
        content: {
          headings: [t("document.description"), t("inventory.sizes.pieces"), t("survey.area")],
          rows,
        },
        remarks: [],
      };
      const images = yield* readImages(transaction, { settings, letterhead: null });
      return renderWorksheet(view, { settings, localizer, images });
    }),
  );
