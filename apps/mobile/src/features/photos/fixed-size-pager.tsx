import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import ImageViewing from "react-native-image-viewing";

import { usePauseToasts } from "@/components/ui/toast";
import { useAddresses } from "@/features/photos/use-addresses";
import { palettes } from "@/theme/tokens";

import type { PhotoPagerProps } from "./photo-pager.types";

/** Full-screen photos, to swipe through and zoom. */
export function FixedSizePager({
  photos,
  shown,
  header,
  footer,
  onShow,
  onClose,
}: PhotoPagerProps): ReactNode {
  usePauseToasts();
  const uris = useAddresses(photos);
  // The viewer starts afresh whenever it is given another index.
  const [first] = useState(photos.indexOf(shown));
  return (
    <>
      <StatusBar style="light" />
      <ImageViewing
        backgroundColor={palettes.dark.screen}
        FooterComponent={() => footer}
        HeaderComponent={() => header}
        imageIndex={first}
        images={uris.map((uri) => ({ uri }))}
        onImageIndexChange={(index) => onShow?.(photos[index] ?? shown)}
        onRequestClose={onClose}
        visible={uris.length > 0}
      />
    </>
  );
}
