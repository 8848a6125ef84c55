import { StyleSheet } from "react-native";
import { MIN_TOUCH_TARGET, RADII, TAB_LABEL_MAX_FONT_SCALE } from "../theme/layout";
import { Badge } from "./Badge";
import { TabList } from "./TabList";
import { Text } from "./Text";

type Props<Value extends string> = {
  options: readonly { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>(props: Props<Value>) {
  return (
    <TabList
      {...props}
      borderRadius={RADII.pill}
      tabStyle={styles.segment}
      renderTab={({ label, badgeCount = 0 }, isSelected) => (
        <>
          <Text
            variant="label"
            color={isSelected ? "onPrimary" : "textSecondary"}
            maxFontSizeMultiplier={TAB_LABEL_MAX_FONT_SCALE}
          >
            {label}
          </Text>
          <Badge count={badgeCount} tone="accent" />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  segment: { minWidth: 80, minHeight: MIN_TOUCH_TARGET, flexDirection: "row", gap: 6, padding: 6 },
});
