import type { ReactNode } from "react";
import { Dimensions, Platform, useWindowDimensions } from "react-native";

import { FixedSizePager } from "@/features/photos/fixed-size-pager";
import { ResizablePager } from "@/features/photos/resizable-pager";
import { useIsScreenFocused } from "@/hooks/use-screen-focus";

import type { PhotoPagerProps } from "./photo-pager.types";

const INITIAL_WINDOW = Dimensions.get("window");
const IS_IPAD = Platform.OS === "ios" && Platform.isPad;

/**
 * react-native-image-viewing reads the screen's size once, when it is imported, and its modal is
 * portrait-only on iOS. So it is used only in a full-width window that still has that size.
 */
export function PhotoPager(props: PhotoPagerProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const isFocused = useIsScreenFocused();
  const hasInitialSize = width === INITIAL_WINDOW.width && height === INITIAL_WINDOW.height;
  const isFullWidth = width === Dimensions.get("screen").width;
  if (hasInitialSize && isFullWidth && !IS_IPAD) {
    // A native modal would stay over the screen that a notification opens.
    return isFocused ? <FixedSizePager {...props} /> : null;
  }
  return <ResizablePager {...props} />;
}
