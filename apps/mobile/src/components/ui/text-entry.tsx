import type { ComponentType, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

export type TextEntryProps = TextInputProps & { readonly ref?: Ref<TextInput> };

export const TextEntry: ComponentType<TextEntryProps> = TextInput;
