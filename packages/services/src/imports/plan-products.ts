import type { ProductRow } from "@panetally/contracts/products/inputs";
import type { Product } from "@panetally/contracts/products/records";
import { getAccentedNameKey } from "@panetally/contracts/search";

import type { FailedRow, PlannedRow, SortedRows } from "./planned-rows";
import type { RowProblem } from "./row-problems";

export type ImportedProduct = Pick<Product, "name" | "code" | "unit" | "unitPrice" | "unitCost">;

export type ProductUpdate = PlannedRow<Product> & { readonly previous: Product };

export type SortedProductRows = SortedRows<ImportedProduct> & {
  /** Stored products whose price or cost the file changes. */
  readonly updated: ReadonlyArray<ProductUpdate>;
};

/** `stored` is null for a product that the file adds, and `rowNumber` until a row has named it. */
type IndexEntry = {
  readonly stored: Product | null;
  product: ImportedProduct;
  rowNumber: number | null;
};

function createProductIndex() {
  const entriesByName = new Map<string, ReadonlyArray<IndexEntry>>();
  const listNamesakes = (name: string) => entriesByName.get(getAccentedNameKey(name)) ?? [];
  return {
    add(entry: IndexEntry): void {
      const { name } = entry.product;
      entriesByName.set(getAccentedNameKey(name), [...listNamesakes(name), entry]);
    },
    /** Many products can share a code, such as a tax code, so a code only tells namesakes apart. */
    find({ name, code }: ProductRow): IndexEntry | undefined {
      const namesakes = listNamesakes(name);
      if (code === null) return namesakes[0];
      return (
        namesakes.find(({ product }) => product.code?.toLowerCase() === code.toLowerCase()) ??
        namesakes.find(({ product }) => product.code === null)
      );
    },
  };
}

/** A product with a recipe takes its cost from its materials. */
function mergePrices({ product, stored }: IndexEntry, row: ProductRow): ImportedProduct {
  const hasRecipe = stored !== null && stored.recipe.length > 0;
  return {
    name: product.name,
    code: product.code,
    unit: product.unit,
    unitPrice: row.unitPrice ?? product.unitPrice,
    unitCost: hasRecipe ? product.unitCost : (row.unitCost ?? product.unitCost),
  };
}

/** Decides for each of `rows` whether it adds a product, updates one of `storedProducts`, or repeats one. */
export function sortProductRows(
  rows: ReadonlyArray<PlannedRow<ProductRow>>,
  storedProducts: ReadonlyArray<Product>,
): SortedProductRows {
  const index = createProductIndex();
  for (const stored of storedProducts) index.add({ stored, product: stored, rowNumber: null });

  const added: Array<PlannedRow<ImportedProduct>> = [];
  const updated: Array<ProductUpdate> = [];
  const duplicates: Array<PlannedRow<ImportedProduct>> = [];
  const failed: Array<FailedRow> = [];

  function addProduct({ number, input }: PlannedRow<ProductRow>): RowProblem | null {
    if (input.unitPrice === null) return { code: "noPrice" };
    const product = { ...input, unit: input.unit ?? "piece", unitPrice: input.unitPrice };
    index.add({ stored: null, product, rowNumber: number });
    added.push({ number, input: product });
    return null;
  }

  function updateProduct(
    entry: IndexEntry,
    { number, input }: PlannedRow<ProductRow>,
  ): RowProblem | null {
    const { product, stored, rowNumber } = entry;
    if (input.unit !== null && input.unit !== product.unit)
      return { code: "otherUnit", unit: product.unit };
    const merged = mergePrices(entry, input);
    if (merged.unitPrice === product.unitPrice && merged.unitCost === product.unitCost)
      duplicates.push({ number, input: merged });
    else if (rowNumber !== null) return { code: "otherPrice", rowNumber };
    else if (stored !== null)
      updated.push({ number, input: { ...stored, ...merged }, previous: stored });
    entry.product = merged;
    entry.rowNumber ??= number;
    return null;
  }

  for (const row of rows) {
    const entry = index.find(row.input);
    const problem = entry === undefined ? addProduct(row) : updateProduct(entry, row);
    if (problem !== null) failed.push({ number: row.number, name: row.input.name, problem });
  }
  return { added, updated, duplicates, failed };
}
