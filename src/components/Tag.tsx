import { StyleSheet, View } from "react-native";
import { RADII } from "../theme/layout";
import { useTheme } from "../theme/ThemeProvider";
import { TONES, type StatusTone } from "../theme/tones";
import { Icon } from "./Icon";
import { TONE_ICONS, type IconName } from "./icons";
import { Text } from "./Text";

type Props = {
  label: string;
  tone: StatusTone;
  /** Defaults to the tone's glyph; null omits it. */
  icon?: IconName | null;
};

export function Tag({ label, tone, icon = TONE_ICONS[tone] }: Props) {
  const { colors } = useTheme();
  const { text, tint } = TONES[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor: colors[tint] }]}>
        {icon && <Icon name={icon} size={14} color={text} isBold />}
        <Text variant="caption" weight="700" color={text} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Prevents stretching in a column without overriding the alignment of a parent row.
  container: { maxWidth: "100%", alignItems: "flex-start" },
  tag: {
    minHeight: 24,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 8,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
