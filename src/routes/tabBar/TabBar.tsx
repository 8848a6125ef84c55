import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import type { IconName } from "../../components/icons";
import { useHoursViews } from "../../pages/hours/useHoursViews";
import { useUnreadAlertCountQuery } from "../../services/alertService";
import { createStylesHook } from "../../theme/createStylesHook";
import { getTabBarBottomOffset, RADII, TAB_BAR } from "../../theme/layout";
import { MOTION } from "../../theme/motion";
import { ProfileTabButton } from "./ProfileTabButton";
import { TabButton } from "./TabButton";

const TABS: { name: string; icon: IconName }[] = [
  { name: "Map", icon: "Map1" },
  { name: "Alerts", icon: "Notification" },
  { name: "Hours", icon: "Clock" },
  { name: "Devices", icon: "Box" },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const unreadCount = useUnreadAlertCountQuery().data;
  const hasHoursTab = useHoursViews().length > 0;
  const tabs = TABS.filter(({ name }) => name !== "Hours" || hasHoursTab);
  const selectedName = state.routeNames[state.index];
  const selectedIndex = tabs.findIndex(({ name }) => name === selectedName);
  const indicatorIndex = selectedIndex < 0 ? tabs.length - 1 : selectedIndex;
  const indicatorOffset = `${(indicatorIndex / tabs.length) * 100}%` as const;
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(indicatorOffset, MOTION.slide),
    opacity: withTiming(selectedIndex < 0 ? 0 : 1, MOTION.slide),
  }));

  return (
    <View role="tablist" style={[styles.bar, { bottom: getTabBarBottomOffset(insets.bottom) }]}>
      <View style={[styles.surface, styles.pill]}>
        <View style={styles.tabs}>
          <Animated.View
            style={[styles.indicator, { width: `${100 / tabs.length}%` }, indicatorStyle]}
          />
          {tabs.map(({ name, icon }) => (
            <TabButton
              key={name}
              label={name}
              icon={icon}
              unreadCount={name === "Alerts" ? unreadCount : undefined}
              isSelected={name === selectedName}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </View>
      </View>
      <View style={styles.surface}>
        <ProfileTabButton
          isSelected={selectedName === "Profile"}
          onPress={() => navigation.navigate("Profile")}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  bar: {
    position: "absolute",
    left: TAB_BAR.sideMargin,
    right: TAB_BAR.sideMargin,
    height: TAB_BAR.height,
    flexDirection: "row",
    gap: TAB_BAR.gap,
  },
  surface: { borderRadius: RADII.pill, backgroundColor: colors.tabBar, boxShadow: shadows.tabBar },
  pill: { flex: 1, padding: TAB_BAR.padding },
  tabs: { flex: 1, flexDirection: "row" },
  indicator: {
    position: "absolute",
    height: TAB_BAR.indicatorHeight,
    borderRadius: RADII.pill,
    backgroundColor: colors.tabBarIndicator,
  },
}));
