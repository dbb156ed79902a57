/** A `received` order lacks some items if the user closed it without them. */
export const ORDER_STATUSES = ["draft", "ordered", "received"] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** Why an order's status does not allow an action. */
export type OrderRefusal = "notDraft" | "notOrdered" | "hasDeliveries" | "noItems";
