import { View } from "react-native";
import type { AlertSummary } from "../../api/generated";
import { ListRow } from "../../components/ListRow";
import { SeverityIcon } from "../../components/SeverityIcon";
import { ALERT_SOURCE_LABELS, SEVERITIES } from "../../domain/statusLabels";
import { RADII } from "../../theme/layout";
import { useTheme } from "../../theme/ThemeProvider";
import { TONES } from "../../theme/tones";

type Props = { alert: AlertSummary; formattedTime: string; onPress: () => void };

export function SiteAlertCard({ alert, formattedTime, onPress }: Props) {
  const { colors } = useTheme();
  const { label, tone } = SEVERITIES[alert.severity];
  const subtitle = `${ALERT_SOURCE_LABELS[alert.source]} · ${formattedTime}`;
  return (
    <View style={{ borderRadius: RADII.control, backgroundColor: colors[TONES[tone].tint] }}>
      <ListRow
        aria-label={`${label} alert: ${alert.message}, ${subtitle}`}
        title={alert.message}
        subtitle={subtitle}
        leading={<SeverityIcon severity={alert.severity} />}
        onPress={onPress}
      />
    </View>
  );
}
