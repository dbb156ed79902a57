import type { LineInput } from "../billing/inputs";
import type { Pricing } from "../billing/quote-pricing";
import { THOUSANDTHS, type Money } from "../numbers";
import type { Settings } from "../settings/records";
import type { Charging } from "../stock/records";
import { convertPrice } from "../tax/groups";
import { getTax } from "../tax/rates";
import type { Product } from "./records";

export type PriceTerms = {
  readonly settings: Pick<Settings, "pricesIncludeTax">;
  readonly document: Pick<Pricing, "pricesIncludeTax" | "taxPercent" | "taxParts">;
};

/** Undefined for a product that is charged as measured. */
export const getCharging = ({ measure, step, minimum }: Product): Charging | undefined =>
  step === null && minimum === 0 ? undefined : { measure, step, minimum };

type TaxedPrice = Pick<LineInput, "unitPrice" | "taxParts">;

/** `isTaxIncluded` describes `unitPrice`. It is converted only if the document and the price list differ on tax. */
function convertBetweenTerms(
  { unitPrice, taxParts }: TaxedPrice,
  { settings, document }: PriceTerms,
  isTaxIncluded: boolean,
): Money {
  if (settings.pricesIncludeTax === document.pricesIncludeTax) return unitPrice;
  return convertPrice(unitPrice, taxParts ?? getTax(document), isTaxIncluded);
}

export const toListPrice = (line: TaxedPrice, terms: PriceTerms): Money =>
  convertBetweenTerms(line, terms, terms.document.pricesIncludeTax);

/** A line copies the product, so a later change of its price leaves the document alone. */
export function createProductLine(product: Product, terms: PriceTerms): LineInput {
  const { name, code, unit, taxParts } = product;
  return {
    description: name,
    code,
    quantity: THOUSANDTHS,
    unit,
    unitPrice: convertBetweenTerms(product, terms, terms.settings.pricesIncludeTax),
    sizes: null,
    taxParts,
    option: null,
  };
}
