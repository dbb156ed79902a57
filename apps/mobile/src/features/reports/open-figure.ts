import type { FigureRef } from "@panetally/contracts/reports/inputs";
import type { ReportScope } from "@panetally/contracts/reports/periods";
import { router } from "expo-router";

/** What names a figure, besides the report's period and basis. A month's figure has its own period. */
export type FigureSelector = Pick<FigureRef, "figure"> & Partial<FigureRef>;

/** The router decodes a parameter more than once, so a percent sign in a tax's name is written as a JSON escape. */
export const openFigure = (scope: ReportScope, selector: FigureSelector): void =>
  router.navigate({
    pathname: "/more/reports/rows",
    params: { figure: JSON.stringify({ ...scope, ...selector }).replaceAll("%", "\\u0025") },
  });
