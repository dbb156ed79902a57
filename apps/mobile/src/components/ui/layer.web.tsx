import { useEffect, useRef, useState, type ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";

import type { LayerProps } from "./layer";

/** The browser's modal keeps focus inside, and closes the topmost layer on Escape. */
export function Layer({ label, covered, onDismiss, children }: LayerProps): ReactNode {
  const layer = useRef<View & HTMLElement>(null);
  // The layer underneath holds on to the focus until this one shows.
  const [shown, setShown] = useState(false);
  useEffect(() => {
    if (shown) layer.current?.querySelector<HTMLElement>("[id^=autofocus]")?.focus();
  }, [shown]);
  return (
    <Modal
      aria-hidden={covered}
      aria-label={label}
      onRequestClose={onDismiss}
      onShow={() => setShown(true)}
      transparent
    >
      <View ref={layer} style={styles.layer} tabIndex={-1}>
        {children}
      </View>
    </Modal>
  );
}

/** A popover is drawn in the browser's top layer, above the modals. */
export function ToastLayer({ children }: Pick<LayerProps, "children">): ReactNode {
  return (
    <div
      popover="manual"
      ref={(element) => element?.showPopover()}
      style={{ all: "unset", inset: 0, pointerEvents: "none", position: "fixed" }}
    >
      {children}
    </div>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, outlineStyle: "solid", outlineWidth: 0 } });
