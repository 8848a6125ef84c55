import { View } from "react-native";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { TONE_ICONS } from "../../components/icons";
import { createStylesHook } from "../../theme/createStylesHook";
import { RADII } from "../../theme/layout";
import { ThemeProvider, type ColorScheme } from "../../theme/ThemeProvider";

const ROW_TONES = ["critical", "warning", "success"] as const;

type Props = { colorSchemes: ColorScheme[] };

/** Draws a miniature screen in each of `colorSchemes`. */
export function AppearancePreview({ colorSchemes }: Props) {
  const styles = useStyles();
  return (
    <Card aria-hidden style={styles.card}>
      {colorSchemes.map((colorScheme) => (
        <ThemeProvider key={colorScheme} colorScheme={colorScheme}>
          <MiniatureScreen />
        </ThemeProvider>
      ))}
    </Card>
  );
}

function MiniatureScreen() {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <View style={styles.title} />
      {ROW_TONES.map((tone) => (
        <View key={tone} style={styles.row}>
          <Icon name={TONE_ICONS[tone]} color={`${tone}Fill`} size={16} isBold />
          <View style={styles.textLine} />
        </View>
      ))}
      <View style={styles.tabBar}>
        <View style={styles.tabIndicator} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { flexDirection: "row", justifyContent: "center", gap: 16, paddingVertical: 22 },
  screen: {
    width: 112,
    height: 196,
    gap: 6,
    padding: 8,
    borderWidth: 3,
    borderRadius: RADII.card,
    borderColor: colors.tabBarIndicator,
    backgroundColor: colors.background,
  },
  title: {
    width: 44,
    height: 8,
    marginTop: 8,
    marginBottom: 4,
    borderRadius: 4,
    backgroundColor: colors.textPrimary,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    padding: 7,
    borderRadius: 9,
    backgroundColor: colors.surfaceRaised,
  },
  textLine: { flex: 1, height: 5, borderRadius: 3, backgroundColor: colors.borderStrong },
  tabBar: {
    marginTop: "auto",
    padding: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.tabBar,
  },
  tabIndicator: { width: 22, height: 12, borderRadius: 6, backgroundColor: colors.accent },
}));
