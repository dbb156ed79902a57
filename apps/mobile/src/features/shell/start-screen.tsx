import { Redirect } from "expo-router";
import type { ReactNode } from "react";

export function StartScreen(): ReactNode {
  return <Redirect href="/dashboard" />;
}
