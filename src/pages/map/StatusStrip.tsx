import { View } from "react-native";
import type { SiteResponse } from "../../api/generated";
import { Icon } from "../../components/Icon";
import { TONE_ICONS } from "../../components/icons";
import { Row } from "../../components/Row";
import { Skeleton } from "../../components/Skeleton";
import { Text } from "../../components/Text";
import { SITE_STATUSES } from "../../domain/statusLabels";
import { createStylesHook } from "../../theme/createStylesHook";
import { TONES } from "../../theme/tones";
import { STATUS_ORDER } from "./siteOrder";

const MIN_HEIGHT = 40;
/** The strip does not scroll, so unlimited scaling would cover the map. */
const MAX_FONT_SCALE = 1.5;

export function StatusStrip({ sites }: { sites: SiteResponse[] }) {
  const styles = useStyles();
  const counts = STATUS_ORDER.map((status) => {
    const { label, tone } = SITE_STATUSES[status];
    return { tone, text: `${sites.filter((site) => site.status === status).length} ${label}` };
  });
  return (
    <Row
      accessible
      aria-label={`Sites: ${counts.map(({ text }) => text).join(", ")}`}
      gap={6}
      style={styles.strip}
    >
      {counts.map(({ tone, text }) => (
        <View key={tone} style={styles.count}>
          <Icon name={TONE_ICONS[tone]} size={16} color={TONES[tone].text} isBold />
          <Text variant="caption" weight="700" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {text}
          </Text>
        </View>
      ))}
    </Row>
  );
}

export function StatusStripSkeleton() {
  const styles = useStyles();
  return (
    <Row style={styles.strip}>
      {STATUS_ORDER.map((status) => (
        <Skeleton key={status} width="20%" />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  strip: {
    minHeight: MIN_HEIGHT,
    alignContent: "center",
    justifyContent: "space-around",
    padding: 8,
    borderRadius: MIN_HEIGHT / 2,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  count: { flexDirection: "row", alignItems: "center", gap: 4 },
}));
