import type { Catalogue } from "../../catalogue";

export const french = (): Catalogue<"fr">["products"] => ({
  one: "Produit",
  add: "Nouveau produit",
  none: "Aucun produit",
  empty: "Aucun produit pour l’instant",
  nameExample: "Double vitrage 4/16/4",
  pricedBy: "Unité de vente",
  pricePerUnit: "{{price}} / {{unit}}",
  step: "Cotes arrondies par excès au pas de",
  minimum: "Minimum facturé par pièce",
  addFraction: "Ajouter une fraction",
  duplicateName:
    "Son prix est de {{price}}. Deux produits du même nom sont difficiles à distinguer.",
  search: "Nom ou code",
  emptyHint: "Ajoutez ce que vous vendez, ou importez une liste avec le bouton en haut.",
  copyName: "{{name}} (copie)",
  sellingPrice: "Prix de vente",
  cost: "Prix d’achat",
  costHint: "Par unité, hors taxes. Les clients ne le voient jamais.",
  details: "Code, taxe et autres",
  styleHint: "Une ouverture prend ce type avec le produit.",
  taxHint: "Laissez vide pour la même taxe que les autres lignes.",
  stepSummary: "Pas de {{step}}",
  minimumSummary: "Min. {{minimum}}",
  partCount_one: "{{count}} élément",
  partCount_many: "{{count}} éléments",
  partCount_other: "{{count}} éléments",
  forExample: "Par exemple",
  example: "{{size}} est facturé {{charged}} : {{price}}",
  chargedAsMeasured: "Si les deux sont vides, les cotes sont facturées telles quelles.",
  deleteMessage: "Les documents déjà rédigés gardent leurs lignes. Cette action est définitive.",
  deleteInUse_one:
    "{{count}} ouverture utilise ce produit et n’en aura plus. Les documents déjà rédigés gardent leurs lignes.",
  deleteInUse_many:
    "{{count}} ouvertures utilisent ce produit et n’en auront plus. Les documents déjà rédigés gardent leurs lignes.",
  deleteInUse_other:
    "{{count}} ouvertures utilisent ce produit et n’en auront plus. Les documents déjà rédigés gardent leurs lignes.",
  deleted: "Produit supprimé",
  convert: {
    title: "Convertir les jeux en {{measure}} ?",
    exact:
      "Les jeux et le pas d’arrondi gardent leur longueur réelle. Ne gardez les nombres que s’ils sont déjà dans la nouvelle unité.",
    rounded:
      "Les jeux et le pas sont arrondis au 1/64 de pouce : vérifiez-les. Ne gardez les nombres que s’ils sont déjà en pouces.",
    action: "Convertir",
    keep: "Garder les nombres",
  },
  prices: {
    title: "Modifier les prix",
    scopes: {
      found: "Résultats trouvés",
      all: "Tous les produits",
    },
    directions: {
      raise: "Augmenter",
      lower: "Baisser",
    },
    hint: "Les documents déjà rédigés gardent leurs prix.",
    action: "Modifier les prix ({{total}})",
    changed: "Prix modifiés : {{total}}",
    direction: "Variation",
    percent: "Pourcentage",
  },
  import: {
    title: "Importer des tarifs",
    hint: "Choisissez un fichier CSV ou Excel (.xlsx) avec un nom et un prix par ligne.",
    updated: "Nouveaux prix",
    choosePrice: "Aucune colonne n’a été reconnue comme le prix. Touchez celle qui le contient.",
    noPrice: "C’est un nouveau produit, sans prix de vente.",
    otherUnit: "Un produit de ce nom a une autre unité de vente : {{unit}}.",
    otherPrice:
      "La ligne {{number}} a ce nom avec un autre prix. Si une autre colonne les distingue, ajoutez-la au nom.",
    supplierHint:
      "S’il s’agit des prix d’un fournisseur, réglez leur colonne ci-dessous sur « {{cost}} ».",
  },
  recipe: {
    title: "Composition",
    useTemplate: "Partir d’un modèle",
    templateHint:
      "Décrivez sa composition\u00a0: chaque chantier listera ses découpes et fournitures.",
    addPart: "Ajouter un élément",
    removePart: "Retirer cet élément",
    nextPart: "Élément suivant",
    part: "Élément {{position}} sur {{total}}",
    unfinished: "À compléter",
    shapes: {
      counted: "Accessoire",
      bar: "Barre",
      pane: "Vitrage",
    },
    sides: {
      length: "Longueur selon",
      width: "Largeur selon",
      height: "Hauteur selon",
    },
    divisor: "Divisée par",
    sign: "Puis",
    signs: {
      less: "Moins",
      plus: "Plus",
    },
    allowance: "Jeu",
    allowanceHint: "Prenez le jeu de votre gamme de profilés. Tapez 0 s’il n’y en a pas.",
    cutResult: "Pour {{size}} : {{length}}",
    noLength: "Pour {{size}}, cela donne 0 ou moins.",
    invalidPart: "« {{name}} » donne 0 ou moins à ces cotes.",
    paneHint:
      "Un vitrage est commandé sur mesure si sa fourniture est en «\u00a0{{setting}}\u00a0». Sinon, il est découpé dans le stock.",
    orderedToSize:
      "Cette fourniture est achetée sur commande : le vitrage est commandé sur mesure.",
    sample: "Essayer des cotes",
    sampleHint: "Saisissez une largeur et une hauteur pour voir les découpes, le coût et le prix.",
    materialCost: "Coût des fournitures",
    costIncomplete: "Hors éléments incomplets ou sans coût",
  },
  partNames: {
    frameRail: "Traverse de dormant",
    frameJamb: "Montant de dormant",
    sashRail: "Traverse d’ouvrant",
    stile: "Montant d’ouvrant",
    channel: "Profilé en U",
    pane: "Vitrage",
    roller: "Galet",
    hinge: "Paumelle",
    handle: "Poignée",
  },
  perUnit: "par {{unit}}",
  inUse:
    "Des ouvertures de « {{job}} » ont ce produit. Terminez ce chantier, ou changez d’abord leur produit.",
});
