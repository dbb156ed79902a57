import { router } from "expo-router";
import type { ReactNode } from "react";

import { Rows } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { useLocalizer } from "@/hooks/use-localizer";

const PLACES = [
  { name: "quotes", icon: "quote" },
  { name: "invoices", icon: "invoice" },
  { name: "products", icon: "tag" },
  { name: "orders", icon: "order" },
  { name: "expenses", icon: "expense" },
  { name: "reports", icon: "report" },
  { name: "settings", icon: "settings" },
] as const;

export function MoreScreen(): ReactNode {
  const { t } = useLocalizer();
  return (
    <Screen title={t("common.tabs.more")}>
      <Rows>
        {PLACES.map(({ name, icon }) => (
          <Row
            details={[t(`common.more.${name}Hint`)]}
            icon={icon}
            key={name}
            onPress={() => router.navigate(`/more/${name}`)}
            testID={`open-${name}`}
            title={t(`common.more.${name}`)}
            variant="record"
          />
        ))}
      </Rows>
    </Screen>
  );
}
