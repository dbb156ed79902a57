import { useId, type ReactNode } from "react";
import { TextInput, type TextStyle } from "react-native";

import type { TextEntryProps } from "./text-entry";

export type { TextEntryProps };

// The frame around the input shows focus, and notes grow as they do on a phone.
const BARE: TextStyle = { outlineStyle: "solid", outlineWidth: 0 };
const GROWING = { fieldSizing: "content" } as TextStyle;

export function TextEntry({ style, ...props }: TextEntryProps): ReactNode {
  const id = useId();
  return (
    <TextInput
      // react-native-web does not know `submitBehavior`.
      blurOnSubmit={props.submitBehavior === "submit" ? false : undefined}
      id={props.autoFocus ? `autofocus${id}` : undefined}
      style={[style, BARE, props.multiline && GROWING]}
      {...props}
      // It selects in a later task, which would catch the first typed characters of an empty field.
      selectTextOnFocus={props.selectTextOnFocus && props.value !== ""}
    />
  );
}
