import { useRef, type ReactNode, type RefObject } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";

export type TextEntryProps = TextInputProps & {
  readonly value: string;
  readonly ref?: RefObject<TextInput | null>;
};

export function TextEntry({ ref, onFocus, ...props }: TextEntryProps): ReactNode {
  const localRef = useRef<TextInput>(null);
  const inputRef = ref ?? localRef;
  return (
    <TextInput
      onFocus={(event) => {
        // iOS applies `selectTextOnFocus` to the `focus` command only, not to `autoFocus` or a touch.
        if (Platform.OS === "ios" && props.selectTextOnFocus) {
          inputRef.current?.setSelection(0, props.value.length);
        }
        onFocus?.(event);
      }}
      ref={inputRef}
      {...props}
    />
  );
}
