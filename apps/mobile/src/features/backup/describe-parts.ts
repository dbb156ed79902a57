import type { Localizer } from "@panetally/i18n/localizer";

export function describePendingParts(
  partNumbers: ReadonlyArray<number>,
  { t, format }: Pick<Localizer, "t" | "format">,
): string {
  const partNames = partNumbers.map((number) => t("backup.partName", { number }));
  return t("backup.pendingParts", { parts: format.list(partNames) });
}
