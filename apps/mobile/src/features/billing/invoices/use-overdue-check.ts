import { refreshOverdue } from "@panetally/services/billing/refresh-overdue";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useDatabase } from "@/hooks/use-database";
import { useToday } from "@/hooks/use-today";

/** Marks late invoices whenever the screen comes to the front or the day changes. */
export function useOverdueCheck(): void {
  const { runAction } = useDatabase();
  const focused = useIsFocused();
  const today = useToday();
  useEffect(() => {
    if (focused) void runAction(refreshOverdue());
  }, [runAction, focused, today]);
}
