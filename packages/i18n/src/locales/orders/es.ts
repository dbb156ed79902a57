import type { Catalogue } from "../../catalogue";

export const spanish = (): Catalogue<"es">["orders"] => ({
  title: "Pedidos",
  orderGlass: "Pedir el vidrio",
  orderMaterials: "Pedir materiales",
  expectedOn: "Previsto: {{date}}",
  states: {
    draft: "Borrador",
    ordered: "Pedido",
    partReceived: "Recibido en parte",
    received: "Recibido",
    closed: "Cerrado",
    late: "Con retraso",
  },
  errors: {
    notDraft: "{{number}} ya está pedido, así que su contenido no puede cambiar.",
    notOrdered: "{{number}} no espera ninguna entrega.",
    hasDeliveries: "{{number}} tiene entregas. Deshazlas primero.",
    noItems: "No queda nada en {{number}}. Edítalo o elimínalo.",
    emptyOrder: "Pon al menos un artículo en el pedido.",
    emptyDelivery: "Indica lo que llegó.",
    deliveryUsed:
      "No se puede deshacer: esta entrega trajo {{delivered}} de {{name}} y tu stock es de {{available}}. Elimina primero esos consumos.",
    materialOnOrder:
      "Este material está en el pedido {{number}}. Recíbelo, ciérralo o elimínalo primero.",
  },
});
