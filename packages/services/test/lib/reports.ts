import type { ReportScope } from "@panetally/contracts/reports/periods";
import { periodReport } from "@panetally/persistence/queries/reports";
import { workReport } from "@panetally/persistence/queries/work-report";
import type { Read } from "@panetally/persistence/query";

/** Both of the queries that the Reports screen runs for a period. */
export const readFullReport = async (read: Read, scope: ReportScope) => ({
  ...(await read(periodReport, scope)),
  ...(await read(workReport, scope)),
});
