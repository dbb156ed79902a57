import type { Catalogue } from "../../catalogue";

export const spanish = (): Catalogue<"es">["products"] => ({
  one: "Producto",
  add: "Nuevo producto",
  none: "Sin producto",
  empty: "Aún no hay productos",
  nameExample: "Doble vidrio 4/16/4",
  pricedBy: "Precio por",
  pricePerUnit: "{{price}} / {{unit}}",
  step: "Redondear cada lado al siguiente múltiplo de",
  minimum: "Mínimo por pieza",
  addFraction: "Agregar una fracción",
  duplicateName:
    "Su precio es {{price}}. Dos productos con el mismo nombre son difíciles de distinguir.",
});
