import { HugeiconsIcon } from "@hugeicons/react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ICONS } from "@/components/ui/icons";
import { useInk, type Ink } from "@/theme/palette";

export type IconName = keyof typeof ICONS;

type IconProps = { readonly name: IconName; readonly size?: 16 | 20 | 24; readonly tone?: Ink };

export function Icon({ name, size = 20, tone = "default" }: IconProps): ReactNode {
  const color = useInk(tone);
  return (
    <View aria-hidden>
      <HugeiconsIcon color={color} icon={ICONS[name]} size={size} strokeWidth={1.7} />
    </View>
  );
}
