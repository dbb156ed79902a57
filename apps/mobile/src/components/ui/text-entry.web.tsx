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
      id={props.autoFocus ? `autofocus${id}` : undefined}
      style={[style, BARE, props.multiline && GROWING]}
      {...props}
    />
  );
}
