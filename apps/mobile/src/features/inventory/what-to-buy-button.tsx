import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { useLocalizer } from "@/hooks/use-localizer";

export function WhatToBuyButton(): ReactNode {
  const { t } = useLocalizer();
  return (
    <Button
      label={t("orders.reorder.title")}
      onPress={() => router.navigate("/inventory/reorder")}
      testID="open-reorder"
    />
  );
}
