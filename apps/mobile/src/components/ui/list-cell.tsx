import { useLayoutEffect, useRef, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

/**
 * A browser reports a row's size a moment late. By then the cell may show another row, and the list
 * throws if it hears of one that is gone. So the report goes to the cell's present row.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactNode {
  const present = useRef(onLayout);
  useLayoutEffect(() => {
    present.current = onLayout;
  });
  return <View onLayout={(event) => present.current?.(event)} {...props} />;
}
