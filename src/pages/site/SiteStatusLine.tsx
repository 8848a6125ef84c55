import { StyleSheet, View } from "react-native";
import type { SiteResponse } from "../../api/generated";
import { Icon } from "../../components/Icon";
import { TONE_ICONS } from "../../components/icons";
import { Text } from "../../components/Text";
import { formatOpenAlertCount, SITE_STATUSES } from "../../domain/statusLabels";
import { HEADER_MAX_FONT_SCALE } from "../../theme/layout";
import { TONES } from "../../theme/tones";

type Props = { site: SiteResponse };

export function SiteStatusLine({ site }: Props) {
  const { label, tone } = SITE_STATUSES[site.status];
  const color = TONES[tone].text;
  return (
    <View style={styles.line}>
      <Icon name={TONE_ICONS[tone]} size={15} color={color} isBold />
      <Text
        variant="footnote"
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        color="textSecondary"
        style={styles.text}
      >
        <Text
          variant="footnote"
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          weight="700"
          color={color}
        >
          {label}
        </Text>
        {` · ${formatOpenAlertCount(site.openAlertCount)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 4 },
  text: { flex: 1 },
});
