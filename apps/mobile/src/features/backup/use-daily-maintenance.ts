import { runDailyMaintenance } from "@panetally/services/daily-maintenance";
import { useEffect } from "react";

import { useDatabase } from "@/hooks/use-database";
import { useToday } from "@/hooks/use-today";
import { runDeviceAction } from "@/lib/device";

export function useDailyMaintenance(): void {
  const database = useDatabase();
  const today = useToday();
  useEffect(() => void runDeviceAction(runDailyMaintenance(database)), [database, today]);
}
