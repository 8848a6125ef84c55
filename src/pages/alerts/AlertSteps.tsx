import { View } from "react-native";
import type { AlertResponse, AlertState } from "../../api/generated";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { ALERT_STATES, SEVERITIES } from "../../domain/statusLabels";
import { createStylesHook } from "../../theme/createStylesHook";
import { RADII, TAB_LABEL_MAX_FONT_SCALE } from "../../theme/layout";
import { useTheme } from "../../theme/ThemeProvider";
import { TONES } from "../../theme/tones";

const STEPS: AlertState[] = ["open", "acknowledged", "resolved"];
const MARKER_SIZE = 26;

type Props = { alert: AlertResponse };

export function AlertSteps({ alert: { state, severity } }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const currentIndex = STEPS.indexOf(state);
  const currentStyle = {
    borderWidth: 7,
    borderColor: colors[TONES[SEVERITIES[severity].tone].fill],
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`Status: ${ALERT_STATES[state].label}`}
      style={styles.steps}
    >
      <View style={styles.line} />
      {STEPS.map((step, index) => (
        <View key={step} style={[styles.step, step === "acknowledged" && styles.wideStep]}>
          <View style={styles.marker}>
            {index < currentIndex || state === "resolved" ? (
              <Icon name="TickCircle" size={MARKER_SIZE} color="success" isBold />
            ) : (
              <View style={[styles.ring, step === state && currentStyle]} />
            )}
          </View>
          <Text
            variant="footnote"
            weight={step === state ? "700" : "500"}
            color={step === state ? "textPrimary" : "textSecondary"}
            maxFontSizeMultiplier={TAB_LABEL_MAX_FONT_SCALE}
          >
            {ALERT_STATES[step].label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  steps: { flexDirection: "row" },
  line: {
    position: "absolute",
    top: MARKER_SIZE / 2 - 1,
    left: "14%",
    right: "14%",
    height: 2,
    backgroundColor: colors.border,
  },
  step: { width: "28%", alignItems: "center", gap: 4 },
  wideStep: { width: "44%" },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surface,
  },
  ring: {
    width: 22,
    height: 22,
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: colors.borderStrong,
  },
}));
