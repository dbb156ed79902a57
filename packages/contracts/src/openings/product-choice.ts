import type { Product } from "../products/records";
import type { Opening } from "./records";
import { DEFAULT_STYLE } from "./styles";

/** The product brings its style, unless the user chose another than `previousProduct` had brought. */
export function applyProduct<Target extends Pick<Opening, "productId" | "style">>(
  target: Target,
  product: Product | null,
  previousProduct: Product | null,
): Target {
  const isStyleChosen = target.style !== (previousProduct?.style ?? DEFAULT_STYLE);
  const style = isStyleChosen || product === null ? target.style : (product.style ?? DEFAULT_STYLE);
  return { ...target, productId: product?.id ?? null, style };
}
