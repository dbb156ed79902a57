import { useId, useLayoutEffect, useState, useSyncExternalStore, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CrashRelay } from "@/components/ui/crash-relay";
import { Layer } from "@/components/ui/layer";
import { createCell } from "@/lib/cell";

export type OverlayProps = {
  readonly label: string;
  /** Called for Android's back button and the Escape key. */
  readonly onDismiss: () => void;
  readonly children: ReactNode;
};

const overlays = createCell<ReadonlyMap<string, OverlayProps>>(new Map());

/**
 * Draws above the header and the tab bar. It is not a native modal, because iOS cannot present the
 * camera or the share sheet while one is closing. Layout effects keep typed text in step.
 */
export function Overlay(props: OverlayProps): ReactNode {
  const id = useId();
  const [crash, setCrash] = useState<Error | null>(null);
  useLayoutEffect(() => {
    const children = <CrashRelay onCrash={setCrash}>{props.children}</CrashRelay>;
    overlays.set(new Map(overlays.get()).set(id, { ...props, children }));
  }, [id, props]);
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
  return (
    <>
      <View aria-hidden={open.length > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {open.map(([id, overlay], index) => (
        <Layer covered={index < open.length - 1} key={id} {...overlay} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
