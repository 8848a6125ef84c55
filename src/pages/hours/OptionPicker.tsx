import { useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import type { IconName } from "../../components/icons";
import { OptionSheet } from "../../components/OptionSheet";
import { SelectButton } from "../../components/SelectButton";

/** At font scale 1. */
const MIN_WIDE_WIDTH = 150;

type Props<Value> = {
  label: string;
  icon?: IconName;
  /** Fills the remaining width of its row. */
  isWide?: boolean;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function OptionPicker<Value extends string>({
  label,
  icon,
  isWide,
  ...selection
}: Props<Value>) {
  const { fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = selection.options.find(({ value }) => value === selection.value);
  return (
    <>
      <SelectButton
        label={label}
        value={selectedOption?.label ?? label}
        icon={icon}
        onPress={() => setIsOpen(true)}
        style={isWide && [styles.wide, { flexBasis: MIN_WIDE_WIDTH * fontScale }]}
      />
      <OptionSheet {...selection} title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  wide: { flexGrow: 1, flexShrink: 1 },
});
