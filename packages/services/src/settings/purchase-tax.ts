import type { Percent } from "@panetally/contracts/numbers";
import type { Settings } from "@panetally/contracts/settings/records";
import { getCountry } from "@panetally/i18n/countries";

/** The rate that a purchase or a delivery starts with. Only a confirmed country says whether the business reclaims input tax. */
export const getDefaultPurchaseTax = ({
  countryStatus,
  region,
  defaultTaxPercent,
}: Settings): Percent =>
  countryStatus === "confirmed" && !getCountry(region).hasSalesTax ? defaultTaxPercent : 0;
