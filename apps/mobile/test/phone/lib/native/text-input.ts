import type * as React from "react";

import { isAndroid } from "../platform";

const VIEW_NAMES = ["AndroidTextInput", "RCTSinglelineTextInputView", "RCTMultilineTextInputView"];

type NativeProps = {
  readonly text: string;
  readonly autoFocus?: boolean;
  readonly selectTextOnFocus?: boolean;
  readonly onFocus: (event: object) => void;
  readonly onChange: (event: object) => void;
};

export type NativeTextInput = InstanceType<ReturnType<typeof createViewClass>>;

/** The text, selection and focus rules of `RCTTextInputComponentView` and `ReactEditText`. */
function createViewClass() {
  const { Component, createElement }: typeof React = require("react");
  const getFocusState = () => require("react-native").TextInput.State;

  return class extends Component<NativeProps> {
    text = this.props.text;
    selection = { start: this.text.length, end: this.text.length };
    /** The offset of the input method's uncommitted text, or null outside a composition. */
    compositionStart: number | null = null;
    eventCount = 0;

    render() {
      return createElement("TextInput", this.props);
    }

    componentDidMount() {
      if (this.props.autoFocus) queueMicrotask(() => this.receiveFocus());
    }

    focus() {
      getFocusState().focusTextInput(this);
    }

    blur() {
      getFocusState().blurTextInput(this);
    }

    measureLayout() {}

    /** Focus from `autoFocus` or a touch. Only Android applies `selectTextOnFocus` to it. */
    receiveFocus() {
      if (isAndroid) this.applySelectTextOnFocus();
      this.props.onFocus({ nativeEvent: {} });
    }

    receiveCommand(name: string, [eventCount, text, start, end]: readonly unknown[]) {
      if (name === "focus") {
        this.receiveFocus();
        this.applySelectTextOnFocus();
      }
      if (name !== "setTextAndSelection" || eventCount !== this.eventCount) return;
      if (typeof text === "string" && text !== this.text) {
        this.text = text;
        this.selection = { start: text.length, end: text.length };
        this.compositionStart = null;
      }
      if (start !== -1) this.selection = { start: Number(start), end: Number(end) };
    }

    /** Replaces the uncommitted text, or else the selection, as a keyboard does. */
    insertText(inserted: string, { isComposing = false } = {}) {
      const start = this.compositionStart ?? this.selection.start;
      this.text = this.text.slice(0, start) + inserted + this.text.slice(this.selection.end);
      this.selection = { start: start + inserted.length, end: start + inserted.length };
      this.compositionStart = isComposing ? start : null;
      this.props.onChange({ nativeEvent: { text: this.text, eventCount: ++this.eventCount } });
    }

    applySelectTextOnFocus() {
      if (this.props.selectTextOnFocus) this.selectAll();
    }

    selectAll() {
      this.selection = { start: 0, end: this.text.length };
    }
  };
}

/** The native views under React Native's own `TextInput`, with a log of view commands. */
export function createTextInputStandIn() {
  const commands: Array<{ name: string; args: readonly unknown[] }> = [];
  return {
    /** Each text that JavaScript has sent to an input through `setTextAndSelection`. */
    getRewrites: () =>
      commands
        .filter(({ name, args }) => name === "setTextAndSelection" && args[1] !== null)
        .map(({ args }) => args[1]),

    dispatchCommand(view: Partial<NativeTextInput>, name: string, args: readonly unknown[]) {
      commands.push({ name, args });
      // The UI thread runs a command after the current JavaScript task.
      queueMicrotask(() => view.receiveCommand?.(name, args));
    },

    /** Call after `jest.resetModules`. */
    install() {
      jest.dontMock("react-native/Libraries/Components/TextInput/TextInput");
      const registry = require("react-native/Libraries/NativeComponent/NativeComponentRegistry");
      const createDefaultView = registry.get.getMockImplementation();
      registry.get.mockImplementation((name: string) =>
        VIEW_NAMES.includes(name) ? createViewClass() : createDefaultView(name),
      );
    },
  };
}
