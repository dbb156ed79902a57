import type { Catalogue } from "../../catalogue";

export const spanish = (): Catalogue<"es">["survey"] => ({
  errors: {
    openingLimit: "Un trabajo admite {{limit}} huecos como máximo. Pon el resto en otro trabajo.",
    invalidCut: "«{{part}}» da 0 o menos para «{{opening}}». Revisa la medida y el despiece.",
    shortage: "Faltan {{short}} de {{name}}, así que no se registró nada.",
    materialInRecipe: "«{{product}}» lleva este material. Quítalo antes de su despiece.",
  },
  styles: {
    pane: "Vidrio",
    fixed: "Fijo",
    casementLeft: "Abatible, bisagra izquierda",
    casementRight: "Abatible, bisagra derecha",
    awningTop: "Proyectante, bisagra arriba",
    awningBottom: "Oscilante, bisagra abajo",
    doorLeft: "Puerta, bisagra izquierda",
    doorRight: "Puerta, bisagra derecha",
    sliding: "Corredera, {{panels}} hojas",
    run: "Tramo de {{panels}} paños",
  },
  style: "Tipo",
});
