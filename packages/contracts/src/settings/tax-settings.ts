import type { Settings } from "./records";

export const isTaxCharged = ({ defaultTaxPercent }: Pick<Settings, "defaultTaxPercent">): boolean =>
  defaultTaxPercent > 0;
