import * as Schema from "effect/Schema";

import { ProductId } from "../ids";
import { Product } from "./records";

export const ProductRef = Schema.Struct({ id: ProductId });
export type ProductRef = typeof ProductRef.Type;

/** `id` is null for a new product. */
export const ProductInput = Schema.Struct({ ...Product.fields, id: Schema.NullOr(ProductId) });
export type ProductInput = typeof ProductInput.Type;
