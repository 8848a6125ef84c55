import { useEffect, useRef, useState, type ReactNode } from "react";
import {
  ScrollView,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { createStylesHook } from "../theme/createStylesHook";
import { SpringPressable } from "./SpringPressable";
import { TAB_INDICATOR_INSET, TabIndicator } from "./TabIndicator";

type Tab = { value: string; label: string };

type Props<Option extends Tab> = {
  options: readonly Option[];
  value: Option["value"];
  onChange: (value: Option["value"]) => void;
  renderTab: (option: Option, isSelected: boolean) => ReactNode;
  borderRadius: number;
  tabStyle: StyleProp<ViewStyle>;
};

/** The base of `SegmentedControl` and `IconTabs`. It scrolls when its tabs do not fit. */
export function TabList<Option extends Tab>({
  options,
  value,
  onChange,
  renderTab,
  borderRadius,
  tabStyle,
}: Props<Option>) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabLayouts, setTabLayouts] = useState<Record<string, LayoutRectangle>>({});
  const selectedLayout = tabLayouts[value];

  useEffect(() => {
    if (!selectedLayout) return;
    const x = Math.max(selectedLayout.x - selectedLayout.width, 0);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }, [selectedLayout]);

  return (
    <View role="tablist" style={[styles.track, { borderRadius }]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {selectedLayout && <TabIndicator tabLayout={selectedLayout} trackRadius={borderRadius} />}
        {options.map((option) => (
          <SpringPressable
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            haptic="selection"
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setTabLayouts((layouts) => ({ ...layouts, [option.value]: layout }))
            }
            style={[styles.tab, tabStyle]}
          >
            {renderTab(option, option.value === value)}
          </SpringPressable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  track: { overflow: "hidden", backgroundColor: colors.surface, boxShadow: shadows.card },
  tabs: { flexGrow: 1, paddingHorizontal: TAB_INDICATOR_INSET },
  tab: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
}));
