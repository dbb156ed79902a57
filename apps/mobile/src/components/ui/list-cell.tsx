import { useLayoutEffect, useRef, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { usePalette } from "@/theme/palette";

type ListCellProps = ViewProps & { readonly index: number };

/**
 * A browser reports a row's size a moment late. By then the cell may show another row, and the list
 * throws if it hears of one that is gone. So the report goes to the cell's present row.
 */
export function ListCell({ index, onLayout, style, ...props }: ListCellProps): ReactNode {
  const { hairline } = usePalette();
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
  });
  const separator = index > 0 && { borderTopColor: hairline, borderTopWidth: 1 };
  return (
    <View
      onLayout={(event) => onLayoutRef.current?.(event)}
      style={[style, separator]}
      {...props}
    />
  );
}
