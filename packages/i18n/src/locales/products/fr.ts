import type { Catalogue } from "../../catalogue";

export const french = (): Catalogue<"fr">["products"] => ({
  one: "Produit",
  add: "Nouveau produit",
  none: "Aucun produit",
  empty: "Aucun produit pour l’instant",
  nameExample: "Double vitrage 4/16/4",
  pricedBy: "Unité de vente",
  pricePerUnit: "{{price}} / {{unit}}",
  step: "Arrondir chaque cote au multiple supérieur de",
  minimum: "Minimum facturé par pièce",
  addFraction: "Ajouter une fraction",
  duplicateName:
    "Son prix est de {{price}}. Deux produits du même nom sont difficiles à distinguer.",
});
