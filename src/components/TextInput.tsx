import { use, type Ref } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";
import { createStylesHook } from "../theme/createStylesHook";
import { useTheme } from "../theme/ThemeProvider";
import { IsInsideSheetContext } from "./IsInsideSheetContext";
import { SheetTextInput } from "./SheetTextInput";

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A themed input without a frame. Inside a sheet it makes the sheet rise with the keyboard. */
export function TextInput({ style, ...inputProps }: TextInputProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const Input = use(IsInsideSheetContext) ? SheetTextInput : NativeTextInput;
  return (
    <Input
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    paddingHorizontal: 0,
    fontSize: 16,
    fontWeight: "500",
    color: colors.textPrimary,
  },
}));
