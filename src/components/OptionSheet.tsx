import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/layout";
import { BottomSheet } from "./BottomSheet";
import { Divider } from "./Divider";
import { OptionRow } from "./OptionRow";

type Props<Value> = {
  isOpen: boolean;
  /** Also called after `onChange`. */
  onClose: () => void;
  title: string;
  options: readonly { value: Value; label: string; detail?: string; leading?: ReactNode }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function OptionSheet<Value extends string | number | null | undefined>({
  options,
  value: selectedValue,
  onChange,
  ...sheetProps
}: Props<Value>) {
  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup" style={styles.options}>
        {options.map(({ value, ...rowProps }, index) => (
          <Fragment key={String(value)}>
            {index > 0 && (
              <View style={styles.divider}>
                <Divider />
              </View>
            )}
            <OptionRow
              {...rowProps}
              isSelected={value === selectedValue}
              onPress={() => {
                onChange(value);
                sheetProps.onClose();
              }}
            />
          </Fragment>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -SPACING.rowPadding },
  divider: { paddingHorizontal: SPACING.rowPadding },
});
