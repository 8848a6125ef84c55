import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useState, type ComponentType, type RefAttributes } from "react";
import type { TextInput, TextInputProps } from "react-native";

type Props = TextInputProps & RefAttributes<TextInput>;

// The library types its ref as Gesture Handler's wrapper, but forwards the native input.
const LibraryTextInput = BottomSheetTextInput as ComponentType<Props>;

/**
 * A sheet's portal delivers `value` one render late, which would revert each edit for that render
 * and move the cursor to the end. This input displays the typed text until `value` changes.
 */
export function SheetTextInput({ value, onChangeText, ...inputProps }: Props) {
  const [displayedValue, setDisplayedValue] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setDisplayedValue(value);
  }

  return (
    <LibraryTextInput
      {...inputProps}
      value={displayedValue}
      onChangeText={(text) => {
        setDisplayedValue(text);
        onChangeText?.(text);
      }}
    />
  );
}
