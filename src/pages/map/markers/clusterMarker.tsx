import { View } from "react-native";
import { Icon } from "../../../components/Icon";
import { TONE_ICONS } from "../../../components/icons";
import { Text } from "../../../components/Text";
import type { MapMarker } from "../../../domain/dependencies/MapView";
import { SITE_STATUSES } from "../../../domain/statusLabels";
import { createStylesHook } from "../../../theme/createStylesHook";
import { RADII } from "../../../theme/layout";
import { useTheme } from "../../../theme/ThemeProvider";
import { TONES } from "../../../theme/tones";
import { formatCount } from "../../../utils/text";
import { MARKER_Z_INDEXES } from "./markerZIndexes";
import type { SiteCluster } from "./siteClusters";

const MARKER_SIZE = 72;

function ClusterPin({ cluster: { siteCount, worstStatus } }: { cluster: SiteCluster }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { label, tone } = SITE_STATUSES[worstStatus];
  return (
    <View
      accessible
      role="button"
      aria-label={`${formatCount(siteCount, "site")}, worst status ${label}`}
      testID="site-cluster"
      style={styles.marker}
    >
      <View style={[styles.ring, { backgroundColor: colors[TONES[tone].fill] }]}>
        <View style={styles.circle}>
          <Text
            variant={siteCount < 1000 ? "title3" : "label"}
            color="onPrimary"
            allowFontScaling={false}
          >
            {siteCount}
          </Text>
        </View>
      </View>
      <View style={styles.badge}>
        <Icon name={TONE_ICONS[tone]} size={20} color={TONES[tone].text} isBold />
      </View>
    </View>
  );
}

export function createClusterMarker(cluster: SiteCluster, onPress: () => void): MapMarker {
  return {
    key: ["cluster", cluster.id, cluster.siteCount, cluster.worstStatus].join(":"),
    position: cluster.position,
    size: { width: MARKER_SIZE, height: MARKER_SIZE },
    anchor: { x: MARKER_SIZE / 2, y: MARKER_SIZE / 2 },
    zIndex: MARKER_Z_INDEXES[cluster.worstStatus],
    content: <ClusterPin cluster={cluster} />,
    onPress,
  };
}

const useStyles = createStylesHook(({ colors }) => ({
  marker: { flex: 1, alignItems: "center", justifyContent: "center" },
  ring: { padding: 4, borderRadius: RADII.pill },
  circle: {
    width: 52,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderRadius: RADII.pill,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  badge: {
    position: "absolute",
    top: 1,
    right: 1,
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
