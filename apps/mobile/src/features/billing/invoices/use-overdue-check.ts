import { refreshOverdue } from "@panetally/services/billing/refresh-overdue";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useBooks } from "@/hooks/use-books";
import { useToday } from "@/hooks/use-today";

/** Marks late invoices whenever the screen comes to the front or the day changes. */
export function useOverdueCheck(): void {
  const { perform } = useBooks();
  const focused = useIsFocused();
  const today = useToday();
  useEffect(() => {
    if (focused) void perform(refreshOverdue());
  }, [perform, focused, today]);
}
