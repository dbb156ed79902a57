import type { Catalogue } from "../../catalogue";

export const french = (): Catalogue<"fr">["survey"] => ({
  errors: {
    openingLimit:
      "Un chantier compte au plus {{limit}} ouvertures. Mettez les autres sur un autre chantier.",
    invalidCut:
      "« {{part}} » donne 0 ou moins pour « {{opening}} ». Vérifiez les cotes et la composition.",
    shortage: "Il manque {{short}} de {{name}} : rien n’a été enregistré.",
    materialInRecipe: "« {{product}} » contient ce matériau. Retirez-le d’abord de sa composition.",
  },
  styles: {
    pane: "Vitrage",
    fixed: "Châssis fixe",
    casementLeft: "Battant, ferré à gauche",
    casementRight: "Battant, ferré à droite",
    awningTop: "Projetant, ferré en haut",
    awningBottom: "Soufflet, ferré en bas",
    doorLeft: "Porte, ferrée à gauche",
    doorRight: "Porte, ferrée à droite",
    sliding: "Coulissant, {{panels}} vantaux",
    run: "Suite de {{panels}} panneaux",
  },
  style: "Modèle",
});
