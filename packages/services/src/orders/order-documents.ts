import type { OrderId } from "@panetally/contracts/ids";
import { sumOf } from "@panetally/contracts/numbers";
import { redateOrder } from "@panetally/contracts/orders/progress";
import type { GlassItem, GlassSize, Order } from "@panetally/contracts/orders/records";
import { SINGLETON_ID } from "@panetally/contracts/settings/singleton-id";
import type { Supplier } from "@panetally/contracts/suppliers/records";
import type { Localizer } from "@panetally/i18n/localizer";
import {
  describeGlassSize,
  getGlassName,
  getGlassSizeLabel,
  getStockItemName,
} from "@panetally/i18n/order-text";
import * as Effect from "effect/Effect";

import { getRecordOrFail, transact, type Action } from "../action";
import { readImages } from "../documents/load-printable";
import { toDrawnOpening } from "../documents/opening-svg";
import { listRemarks, type Labelled } from "../documents/page-view";
import type { Printable } from "../documents/printable";
import { formatSizeView, type SizeView } from "../documents/size-views";
import { renderWorksheet, type WorksheetView } from "../documents/worksheet";
import { today } from "../environment";

/** All that goes to a supplier. It has no job, so that no detail of the client can reach the page. */
type OutgoingOrder = Pick<Order, "number" | "date" | "expectedDay" | "note" | "glass" | "stock">;

const createSizeView = (size: GlassSize, localizer: Localizer): SizeView => ({
  label: getGlassSizeLabel(size),
  details: describeGlassSize(size, localizer),
  drawing: toDrawnOpening(size, size.measure, localizer),
});

const formatPieceCount = ({ sizes }: GlassItem, { t }: Localizer): string =>
  t("orders.pieceCount", { count: sumOf(sizes.map(({ pieces }) => pieces)) });

const getOrderName = ({ number }: OutgoingOrder, { t }: Localizer): string =>
  `${t("orders.page.title")} ${number}`;

const listFacts = (
  { date, expectedDay }: OutgoingOrder,
  { t, format }: Localizer,
): ReadonlyArray<Labelled> => [
  { key: "date", label: t("expenses.date"), value: format.day(date) },
  ...(expectedDay === null
    ? []
    : [{ key: "expectedDay", label: t("orders.expectedDay"), value: format.day(expectedDay) }]),
];

function createOrderView(
  order: OutgoingOrder,
  supplier: Supplier | null,
  localizer: Localizer,
): WorksheetView {
  const { t, format } = localizer;
  const party = supplier && {
    heading: t("expenses.supplier"),
    name: supplier.name,
    details: [supplier.address, supplier.phone, supplier.email].filter((text) => text !== null),
  };
  return {
    title: t("orders.page.title"),
    number: order.number,
    name: getOrderName(order, localizer),
    parties: party === null ? [] : [party],
    facts: listFacts(order, localizer),
    content: {
      headings: [t("document.description"), t("document.quantity")],
      rows: [
        ...order.glass.map((item) => ({
          text: getGlassName(item, localizer),
          details: [],
          figures: [formatPieceCount(item, localizer)],
          drawings: item.sizes.map((size) => createSizeView(size, localizer)),
        })),
        ...order.stock.map((item) => ({
          text: getStockItemName(item, localizer),
          details: [],
          figures: [format.quantityOf(item.quantity, item.unit)],
        })),
      ],
    },
    remarks: listRemarks({ note: order.note }, localizer),
  };
}

export const loadOrderPage = (id: OrderId, localizer: Localizer): Action<Printable> =>
  transact(
    Effect.fnUntraced(function* (transaction) {
      const order = redateOrder(yield* getRecordOrFail(transaction, "order", id), yield* today);
      const supplier =
        order.supplierId && (yield* getRecordOrFail(transaction, "supplier", order.supplierId));
      const settings = yield* getRecordOrFail(transaction, "settings", SINGLETON_ID);
      const images = yield* readImages(transaction, { letterhead: null, settings });
      return renderWorksheet(createOrderView(order, supplier, localizer), {
        settings,
        localizer,
        images,
      });
    }),
  );

/** The order as plain text for a chat. */
export function createOrderMessage(
  order: OutgoingOrder,
  businessName: string | null,
  localizer: Localizer,
): { readonly title: string; readonly text: string } {
  const { t, format } = localizer;
  const title = getOrderName(order, localizer);
  const labelText = (label: string, value: string) => t("common.labelled", { label, value });
  const paragraphs = [
    [title, ...listFacts(order, localizer).map(({ label, value }) => labelText(label, value))],
    ...order.glass.map((item) => [
      labelText(getGlassName(item, localizer), formatPieceCount(item, localizer)),
      ...item.sizes.map((size) => `• ${formatSizeView(createSizeView(size, localizer))}`),
    ]),
    order.glass.length === 0 ? [] : [t("orders.page.sizesHint")],
    order.stock.map(
      (item) =>
        `• ${labelText(getStockItemName(item, localizer), format.quantityOf(item.quantity, item.unit))}`,
    ),
    [order.note ?? ""],
    [businessName ?? ""],
  ];
  const text = paragraphs
    .map((lines) => lines.join("\n"))
    .filter((paragraph) => paragraph !== "")
    .join("\n\n");
  return { title, text };
}
