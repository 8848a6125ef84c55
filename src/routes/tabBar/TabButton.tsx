import { StyleSheet } from "react-native";
import { Badge } from "../../components/Badge";
import { Icon } from "../../components/Icon";
import type { IconName } from "../../components/icons";
import { SpringPressable } from "../../components/SpringPressable";
import { Text } from "../../components/Text";
import { TAB_LABEL_MAX_FONT_SCALE } from "../../theme/layout";

type Props = {
  label: string;
  icon: IconName;
  unreadCount?: number;
  isSelected: boolean;
  onPress: () => void;
};

export function TabButton({ label, icon, unreadCount = 0, isSelected, onPress }: Props) {
  const color = isSelected ? "tabBarActive" : "tabBarInactive";
  return (
    <SpringPressable
      role="tab"
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      aria-selected={isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={color} isBold={isSelected} />
      {unreadCount > 0 && <Badge count={unreadCount} style={styles.badge} />}
      <Text
        variant="caption"
        weight={isSelected ? "700" : "500"}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={TAB_LABEL_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: "center", justifyContent: "center" },
  badge: { position: "absolute", top: 1, left: "52%" },
});
