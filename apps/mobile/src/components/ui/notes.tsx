import type { ReactNode } from "react";

import { Card, Section } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useLocalizer } from "@/hooks/use-localizer";

export function Notes({ text }: { readonly text: string | null }): ReactNode {
  const { t } = useLocalizer();
  if (text === null) return null;
  return (
    <Section title={t("common.notes")}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  );
}
