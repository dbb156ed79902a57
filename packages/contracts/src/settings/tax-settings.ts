import type { Settings } from "./records";

export const isTaxCharged = ({
  defaultTaxPercent,
  taxes,
}: Pick<Settings, "defaultTaxPercent" | "taxes">): boolean =>
  defaultTaxPercent > 0 || taxes.length > 0;
