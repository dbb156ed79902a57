import type { ReactNode } from "react";

import { PressFeedback, type PressFeedbackProps } from "@/components/ui/press-feedback";
import { acceptEveryTap, ignoreSecondTap } from "@/lib/double-tap";

export type PressProps = PressFeedbackProps & {
  /** Calls `onPress` for both taps of a double tap. For Back, steppers and toggles. */
  readonly repeatable?: boolean;
};

/** Base of all tappable controls. */
export function Press({ onPress, repeatable = false, ...props }: PressProps): ReactNode {
  const guardTaps = repeatable ? acceptEveryTap : ignoreSecondTap;
  return <PressFeedback onPress={onPress && guardTaps(onPress)} role="button" {...props} />;
}
