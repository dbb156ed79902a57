import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { useRef, type ReactNode } from "react";
import { TextInput, View, type LayoutChangeEvent } from "react-native";

type SheetScrollerProps = { readonly typing: boolean; readonly children: ReactNode };

// Room under the focused field for its error, and for the sheet's foot behind the keyboard.
const CLEARANCE = 96;

/** Keeps the focused field in sight as the keyboard shortens the sheet. */
export function SheetScroller({ typing, children }: SheetScrollerProps): ReactNode {
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (!typing || content.current === null) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _w, height) =>
      scroller.current?.scrollTo({
        y: Math.max(0, y + height + CLEARANCE - layout.height),
        animated: false,
      }),
    );
  };
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled" onLayout={reveal} ref={scroller}>
      <View collapsable={false} ref={content}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
