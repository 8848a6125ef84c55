import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_TARGET, SPACING } from "../theme/layout";
import { Icon } from "./Icon";
import { SpringPressable } from "./SpringPressable";
import { TextInput, type TextInputProps } from "./TextInput";
import { usePlainControlStyle } from "./usePlainControlStyle";

type Props = Omit<TextInputProps, "style"> & {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField(inputProps: Props) {
  const controlStyle = usePlainControlStyle();
  const { placeholder, value, onChangeText } = inputProps;
  return (
    <View style={[controlStyle, styles.field]}>
      <Icon name="SearchNormal1" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      {value !== "" && (
        <SpringPressable
          aria-label="Clear search"
          onPress={() => onChangeText("")}
          style={styles.clearButton}
        >
          <Icon name="CloseCircle" color="textSecondary" isBold />
        </SpringPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 12 },
  clearButton: {
    marginRight: -SPACING.rowPadding,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
