import type { Size } from "@panetally/contracts/openings/drawing";
import { renderOpeningSvg, type DrawnOpening } from "@panetally/services/documents/opening-svg";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";

import { usePalette } from "@/theme/palette";

const THUMBNAIL_BOX: Size = { width: 36, height: 36 };

type OpeningDrawingProps = {
  readonly opening: DrawnOpening;
  /** The view box. The default is a thumbnail, for an opening without `labels`. */
  readonly box?: Size;
  /** Points for one unit of `box`. */
  readonly scale?: number;
};

/** The text beside a drawing says all that it shows, so screen readers skip it. */
export function OpeningDrawing({
  opening,
  box = THUMBNAIL_BOX,
  scale = 1,
}: OpeningDrawingProps): ReactNode {
  const { drawing: colors } = usePalette();
  return (
    <View aria-hidden testID="drawing">
      <SvgXml
        height={box.height * scale}
        width={box.width * scale}
        xml={renderOpeningSvg(opening, box, colors).html}
      />
    </View>
  );
}
