export const english = {
  title: "Orders",
  orderGlass: "Order glass",
  orderMaterials: "Order materials",
  expectedOn: "Expected {{date}}",
  states: {
    draft: "Draft",
    ordered: "Ordered",
    partReceived: "Part received",
    received: "Received",
    closed: "Closed",
    late: "Late",
  },
  errors: {
    notDraft: "{{number}} has been ordered, so its items cannot change.",
    notOrdered: "{{number}} is not waiting for a delivery.",
    hasDeliveries: "{{number}} has deliveries. Undo them first.",
    noItems: "Nothing is left on {{number}}. Edit it or delete it.",
    emptyOrder: "Put at least one item on the order.",
    emptyDelivery: "Enter what arrived.",
    deliveryUsed:
      "This delivery cannot be undone: it brought {{delivered}} of {{name}}, and your stock is down to {{available}}. Delete those usages first.",
    materialOnOrder:
      "This material is on the order {{number}}. Receive, close or delete that order first.",
  },
};
