import { useId, useLayoutEffect, useState, useSyncExternalStore, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { CrashRelay } from "@/components/ui/crash-relay";
import { Layer } from "@/components/ui/layer";
import { LocalizerContext, useLocalizer } from "@/hooks/use-localizer";
import { OverlayFocusContext, useIsScreenFocused } from "@/hooks/use-screen-focus";
import { createStore } from "@/lib/store";

export type OverlayProps = {
  readonly label: string;
  /** Called for Android's back button and the Escape key. */
  readonly onDismiss: () => void;
  /** Stays visible when another screen opens, for work that must block the whole app. */
  readonly isAppModal?: boolean;
  readonly children: ReactNode;
};

type MountedOverlay = OverlayProps & { readonly hidden: boolean };

const overlays = createStore<ReadonlyMap<string, MountedOverlay>>(new Map());

export const hasVisibleOverlay = (): boolean =>
  [...overlays.get().values()].some(({ hidden }) => !hidden);

/**
 * Draws above the header and the tab bar. It is not a native modal, because iOS cannot present the
 * camera or the share sheet while one is closing. Children get new props one commit late.
 * While its screen is not in front, it is hidden and keeps its state.
 */
export function Overlay(props: OverlayProps): ReactNode {
  const id = useId();
  // The children are mounted in the host, away from a provider that the screen has set.
  const localizer = useLocalizer();
  const [crash, setCrash] = useState<Error | null>(null);
  const isFocused = useIsScreenFocused() || props.isAppModal === true;
  useLayoutEffect(() => {
    const children = (
      <OverlayFocusContext value={isFocused}>
        <CrashRelay onCrash={setCrash}>
          <LocalizerContext value={localizer}>
            <GestureHandlerRootView>{props.children}</GestureHandlerRootView>
          </LocalizerContext>
        </CrashRelay>
      </OverlayFocusContext>
    );
    overlays.set(new Map(overlays.get()).set(id, { ...props, children, hidden: !isFocused }));
  }, [id, props, isFocused, localizer]);
  useLayoutEffect(
    () => () => overlays.set(new Map([...overlays.get()].filter(([key]) => key !== id))),
    [id],
  );
  // The host is outside every screen, so the one that opened the overlay shows the way back.
  if (crash !== null) throw crash;
  return null;
}

export function OverlayHost({ children }: { readonly children: ReactNode }): ReactNode {
  const open = [...useSyncExternalStore(overlays.subscribe, overlays.get)];
  const topIndex = open.map(([, { hidden }]) => hidden).lastIndexOf(false);
  return (
    <>
      <View aria-hidden={topIndex >= 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {open.map(([id, overlay], index) => (
        <Layer covered={index !== topIndex} key={id} {...overlay} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
