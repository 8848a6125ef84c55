import { StyleSheet } from "react-native";
import { MIN_TOUCH_TARGET, TAB_LABEL_MAX_FONT_SCALE } from "../theme/layout";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { TabList } from "./TabList";
import { Text } from "./Text";

type Props<Value extends string> = {
  options: readonly { value: Value; label: string; icon: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function IconTabs<Value extends string>(props: Props<Value>) {
  return (
    <TabList
      {...props}
      borderRadius={20}
      tabStyle={styles.tab}
      renderTab={({ label, icon }, isSelected) => {
        const color = isSelected ? "onPrimary" : "textSecondary";
        return (
          <>
            <Icon name={icon} color={color} isBold={isSelected} />
            <Text variant="caption" color={color} maxFontSizeMultiplier={TAB_LABEL_MAX_FONT_SCALE}>
              {label}
            </Text>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  tab: { minWidth: MIN_TOUCH_TARGET, minHeight: 60, gap: 3, paddingHorizontal: 6 },
});
