import { useEffect, useState, type ReactNode } from "react";
import { createPortal } from "react-dom";
import { Modal, StyleSheet, View } from "react-native";

import type { LayerProps } from "./layer";

type ContentModalProps = Omit<LayerProps, "children" | "hidden"> & {
  readonly content: HTMLElement;
};

/** The browser's modal keeps focus inside, and closes the topmost layer on Escape. */
function ContentModal({ label, covered, onDismiss, content }: ContentModalProps): ReactNode {
  // The layer underneath holds on to the focus until this one shows.
  const [shown, setShown] = useState(false);
  useEffect(() => {
    if (shown) content.querySelector<HTMLElement>("[id^=autofocus]")?.focus();
  }, [shown, content]);
  const attachContent = (parent: (View & HTMLElement) | null): void => {
    if (content.parentElement !== parent) parent?.append(content);
  };
  return (
    <Modal
      aria-hidden={covered}
      aria-label={label}
      onRequestClose={onDismiss}
      onShow={() => setShown(true)}
      transparent
    >
      <View ref={attachContent} style={styles.layer} tabIndex={-1} />
    </Modal>
  );
}

function createContentElement(): HTMLElement {
  const element = document.createElement("div");
  element.style.display = "contents";
  return element;
}

/** A closed `Modal` unmounts its children, so they live in a portal that keeps their state. */
export function Layer({ hidden, children, ...modal }: LayerProps): ReactNode {
  const [content] = useState(createContentElement);
  return (
    <>
      {hidden ? null : <ContentModal content={content} {...modal} />}
      {createPortal(children, content)}
    </>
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
