import { StatusBar } from "expo-status-bar";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { fitContainer, Gallery } from "react-native-zoom-toolkit";

import { PagerOverlay } from "@/features/photos/pager-overlay";
import { PhotoImage } from "@/features/photos/photo-image";
import type { ShownPhoto } from "@/features/photos/shown-photo";

import type { PhotoPagerProps } from "./photo-pager.types";

type Size = { readonly width: number; readonly height: number };
type PageProps = { readonly photo: ShownPhoto; readonly containerSize: Size };

/** Sized like its photo, because the gallery limits panning to the page's edges. */
function Page({ photo, containerSize }: PageProps): ReactNode {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  return (
    <View style={aspectRatio === null ? containerSize : fitContainer(aspectRatio, containerSize)}>
      <PhotoImage
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        photo={photo}
        variant="whole"
      />
    </View>
  );
}

/** Photos to swipe through and zoom, in a window that can be rotated or resized. */
export function ResizablePager({
  photos,
  shown,
  onShow,
  ...overlayProps
}: PhotoPagerProps): ReactNode {
  const [containerSize, setContainerSize] = useState<Size>({ width: 0, height: 0 });
  // The gallery keeps its first `onIndexChange`, which therefore must not close over `photos`.
  const [activeIndex, setActiveIndex] = useState(photos.indexOf(shown));
  const showPhoto = useEffectEvent((index: number) => onShow?.(photos[index] ?? shown));
  useEffect(() => showPhoto(activeIndex), [activeIndex]);

  return (
    <PagerOverlay {...overlayProps}>
      <StatusBar style="light" />
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setContainerSize({ width: layout.width, height: layout.height })
        }
        style={styles.gallery}
        testID="photo-gallery"
      >
        <Gallery
          data={[...photos]}
          initialIndex={activeIndex}
          keyExtractor={({ id }) => id}
          onIndexChange={setActiveIndex}
          renderItem={(photo) => <Page containerSize={containerSize} photo={photo} />}
          windowSize={3}
        />
      </View>
    </PagerOverlay>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1 },
});
