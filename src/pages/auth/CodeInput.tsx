import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { Text } from "../../components/Text";
import { useInputSurfaceStyle } from "../../components/useInputSurfaceStyle";
import { RADII } from "../../theme/layout";
import { useTheme } from "../../theme/ThemeProvider";

export const CODE_LENGTH = 6;

type Props = { label: string; value: string; isInvalid: boolean; onChange: (code: string) => void };

/** One cell per digit, beneath a single invisible input that takes typing, paste and autofill. */
export function CodeInput({ label, value, isInvalid, onChange }: Props) {
  const { colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <DigitCell
            key={index}
            digit={value[index]}
            isFocused={isFocused && index === value.length}
            isInvalid={isInvalid}
          />
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, "").slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={colorScheme}
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

type CellProps = { digit: string | undefined; isFocused: boolean; isInvalid: boolean };

function DigitCell({ digit, ...inputState }: CellProps) {
  return (
    <View style={[useInputSurfaceStyle(inputState), styles.cell]}>
      <Text variant="title1" maxFontSizeMultiplier={1.4}>
        {digit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: "row", gap: 8 },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.icon,
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: "transparent" },
});
