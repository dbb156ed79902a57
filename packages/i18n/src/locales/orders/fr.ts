import type { Catalogue } from "../../catalogue";

export const french = (): Catalogue<"fr">["orders"] => ({
  title: "Commandes",
  orderGlass: "Commander le vitrage",
  orderMaterials: "Commander les fournitures",
  expectedOn: "Prévue le {{date}}",
  states: {
    draft: "Brouillon",
    ordered: "Commandée",
    partReceived: "Reçue en partie",
    received: "Reçue",
    closed: "Soldée",
    late: "En retard",
  },
  errors: {
    notDraft: "{{number}} est déjà passée : son contenu ne peut plus changer.",
    notOrdered: "{{number}} n’attend aucune livraison.",
    hasDeliveries: "{{number}} a des livraisons. Annulez-les d’abord.",
    noItems: "Il ne reste rien sur {{number}}. Modifiez-la ou supprimez-la.",
    emptyOrder: "Mettez au moins un article dans la commande.",
    emptyDelivery: "Indiquez ce qui est arrivé.",
    deliveryUsed:
      "Annulation impossible : cette livraison a apporté {{delivered}} de {{name}}, et il n’en reste que {{available}}. Supprimez d’abord ces utilisations.",
    materialOnOrder:
      "Cette fourniture figure sur la commande {{number}}. Réceptionnez-la, soldez-la ou supprimez-la d’abord.",
  },
});
