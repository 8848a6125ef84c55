import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/layout";
import { formatCharacterCount } from "../utils/text";
import { FormField } from "./FormField";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { TextInput, type TextInputProps } from "./TextInput";
import { useInputSurfaceStyle } from "./useInputSurfaceStyle";

type Props = TextInputProps & {
  label: string;
  value: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** Shows a counter. Unlike `maxLength`, it counts as the server does and cuts no pasted text. */
  characterLimit?: number;
  hint?: string;
  error?: string;
  /** Shows the error outline when the message appears elsewhere. */
  isInvalid?: boolean;
  /** An `IconButton` at the end of the input. */
  trailing?: ReactNode;
};

export function TextField({
  label,
  isLabelHidden,
  icon,
  characterLimit,
  hint,
  error,
  isInvalid,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const surfaceStyle = useInputSurfaceStyle({ isFocused, isInvalid: isInvalid || Boolean(error) });
  const { value, multiline } = inputProps;
  const counter = characterLimit ? formatCharacterCount(value, characterLimit) : undefined;

  return (
    <FormField
      label={isLabelHidden ? undefined : label}
      counter={counter}
      hint={hint}
      error={error}
    >
      <View style={[styles.frame, surfaceStyle, Boolean(trailing) && styles.withTrailing]}>
        {icon && <Icon name={icon} size={22} color="textSecondary" isBold />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SPACING.cardPadding,
  },
  withTrailing: { paddingRight: 4 },
  multiline: {
    minHeight: 140,
    maxHeight: 240,
    paddingTop: 16,
    paddingBottom: 16,
    lineHeight: 22,
    textAlignVertical: "top",
  },
});
