import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import type { ComponentType, ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

export type TextEntryProps = TextInputProps & { readonly ref?: Ref<TextInput> };

// The sheet's input forwards its ref to a TextInput, though its types name another.
const SheetInput = BottomSheetTextInput as ComponentType<TextEntryProps>;

/** A sheet only rises above the keyboard for its own kind of input. */
export function TextEntry(props: TextEntryProps): ReactNode {
  const inSheet = useBottomSheetInternal(true) !== null;
  return inSheet ? <SheetInput {...props} /> : <TextInput {...props} />;
}
