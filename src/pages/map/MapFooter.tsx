import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../components/IconButton";
import { Text } from "../../components/Text";
import { createStylesHook } from "../../theme/createStylesHook";
import { getTabBarBottomOffset, SPACING, TAB_BAR } from "../../theme/layout";

const BUTTON_SIZE = 56;
/** With less map above the site sheet, the footer would cover the search bar or the pin. */
const MIN_MAP_HEIGHT = 270;

type Props = {
  /** 0 while no site sheet is open. */
  sheetHeight: number;
  isPositionShown: boolean;
  onTogglePosition: () => void;
  /** Omitted while every site is in view. */
  onShowAllSites?: () => void;
};

/** The attribution and the round map buttons, above the tab bar or the site sheet. */
export function MapFooter({
  sheetHeight,
  isPositionShown,
  onTogglePosition,
  onShowAllSites,
}: Props) {
  const styles = useStyles();
  const tabBarTop = getTabBarBottomOffset(useSafeAreaInsets().bottom) + TAB_BAR.height;
  const { height } = useWindowDimensions();
  if (height - sheetHeight < MIN_MAP_HEIGHT) return null;

  return (
    <View style={[styles.footer, { bottom: Math.max(tabBarTop, sheetHeight) }]}>
      <View style={styles.buttons}>
        {onShowAllSites && (
          <IconButton
            icon="Maximize"
            label="Show all sites"
            variant="floating"
            size={BUTTON_SIZE}
            onPress={onShowAllSites}
          />
        )}
        <IconButton
          icon="Gps"
          label="Show my position"
          variant="floating"
          size={BUTTON_SIZE}
          iconColor={isPositionShown ? "info" : "textPrimary"}
          isSelected={isPositionShown}
          onPress={onTogglePosition}
        />
      </View>
      <Text
        variant="caption"
        weight="500"
        color="textSecondary"
        maxFontSizeMultiplier={1}
        style={styles.attribution}
      >
        © OpenStreetMap contributors · GeoNames
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    position: "absolute",
    left: SPACING.gutter,
    right: SPACING.gutter,
    flexDirection: "row-reverse",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: SPACING.listGap,
    paddingBottom: SPACING.listGap,
    pointerEvents: "box-none",
  },
  buttons: { gap: SPACING.tileGap, marginBottom: SPACING.listGap },
  attribution: {
    flexShrink: 1,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 8,
    backgroundColor: `${colors.surface}B3`,
    pointerEvents: "none",
  },
}));
