import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../theme/layout";
import { useTheme } from "../theme/ThemeProvider";
import { TONES, type StatusTone } from "../theme/tones";
import { Icon } from "./Icon";
import { TONE_ICONS, type IconName } from "./icons";
import { Row } from "./Row";
import { Text } from "./Text";
import { TextLink } from "./TextLink";
import { useAnnouncement } from "./useAnnouncement";

type Props = {
  message: string;
  tone: StatusTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

export function Banner({ message, tone, icon = TONE_ICONS[tone], action }: Props) {
  const { colors } = useTheme();
  const { text, tint } = TONES[tone];
  const isAlert = tone === "critical" || tone === "warning";
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} color={text} isBold />
      <Row style={styles.body}>
        <Text role={isAlert ? "alert" : undefined} variant="label" weight="700" color={text}>
          {message}
        </Text>
        {action && <TextLink variant="label" color="textPrimary" {...action} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: SPACING.rowPadding,
    paddingVertical: 12,
    borderRadius: RADII.compact,
  },
  body: { flex: 1, justifyContent: "space-between" },
});
