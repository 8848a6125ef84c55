import { View } from "react-native";
import { Text } from "../../../components/Text";
import type { MapMarker } from "../../../domain/dependencies/MapView";
import { SITE_STATUSES } from "../../../domain/statusLabels";
import type { SiteLocation } from "../../../services/siteService";
import { createStylesHook } from "../../../theme/createStylesHook";
import { RADII } from "../../../theme/layout";
import { MAX_LABEL_WIDTH } from "./labelPlacement";
import { MARKER_Z_INDEXES } from "./markerZIndexes";
import { PIN_GRAPHIC_SIZE, PIN_TIP_Y, PinGraphic } from "./PinGraphic";

const SELECTED_SCALE = 1.3;
const MARKER_SIZES = {
  unlabelled: { width: PIN_GRAPHIC_SIZE, height: PIN_GRAPHIC_SIZE },
  labelled: { width: MAX_LABEL_WIDTH, height: 102 },
  selected: { width: PIN_GRAPHIC_SIZE * SELECTED_SCALE, height: PIN_GRAPHIC_SIZE * SELECTED_SCALE },
};
/** A marker has a fixed size. The site sheet and list show the name at the full font scale. */
const MAX_FONT_SCALE = 1.2;

export type PinVariant = keyof typeof MARKER_SIZES;

type Props = { site: SiteLocation; variant: PinVariant };

function SitePin({ site: { name, status }, variant }: Props) {
  const styles = useStyles();
  const isSelected = variant === "selected";
  return (
    <View
      accessible
      role="button"
      aria-label={`${name}, ${SITE_STATUSES[status].label}`}
      aria-selected={isSelected}
      testID="site-pin"
      style={styles.pin}
    >
      <PinGraphic status={status} scale={isSelected ? SELECTED_SCALE : 1} />
      {variant === "labelled" && (
        <View style={styles.namePill}>
          <Text
            variant="caption"
            weight="700"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.name}
          >
            {name}
          </Text>
        </View>
      )}
    </View>
  );
}

export function createSiteMarker(
  site: SiteLocation,
  variant: PinVariant,
  onPress: () => void,
): MapMarker {
  const size = MARKER_SIZES[variant];
  const isSelected = variant === "selected";
  return {
    key: ["site", site.id, site.name, site.status, variant].join(":"),
    position: site,
    size,
    anchor: { x: size.width / 2, y: PIN_TIP_Y * (isSelected ? SELECTED_SCALE : 1) },
    zIndex: MARKER_Z_INDEXES[isSelected ? "selected" : site.status],
    content: <SitePin site={site} variant={variant} />,
    onPress,
  };
}

const useStyles = createStylesHook(({ colors }) => ({
  pin: { flex: 1, alignItems: "center" },
  namePill: {
    maxWidth: "100%",
    marginTop: -3,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    // Smaller than the theme's shadows, which the marker's bounds would cut off.
    boxShadow: "0 1px 3px rgba(0, 0, 0, 0.16)",
  },
  name: { letterSpacing: -0.1 },
}));
