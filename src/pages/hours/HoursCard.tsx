import { View } from "react-native";
import { Card } from "../../components/Card";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { createStylesHook } from "../../theme/createStylesHook";
import { RADII } from "../../theme/layout";
import { formatHours } from "./formatting";
import { TotalHours } from "./TotalHours";

type Props = { totalHours: number; overtimeHours: number };

export function HoursCard({ totalHours, overtimeHours }: Props) {
  const styles = useStyles();
  const regularHours = totalHours - overtimeHours;
  return (
    <Card style={styles.card}>
      <Row style={styles.figures}>
        <TotalHours hours={totalHours} />
        <View
          accessible
          aria-label={`Overtime: ${formatHours(overtimeHours)}`}
          style={styles.overtimeFigure}
        >
          <Text variant="caption" color="textSecondary">
            Overtime
          </Text>
          <Text variant="metric" color="accentText">
            {formatHours(overtimeHours)}
          </Text>
        </View>
      </Row>
      {totalHours > 0 ? (
        <View style={styles.bar}>
          {regularHours > 0 && <View style={[styles.regular, { flexGrow: regularHours }]} />}
          {overtimeHours > 0 && <View style={[styles.overtime, { flexGrow: overtimeHours }]} />}
        </View>
      ) : (
        <Text variant="footnote" color="textSecondary">
          Hours are counted once people clock out.
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => {
  const segment = { minWidth: 10, height: 10, borderRadius: RADII.pill };
  return {
    card: { gap: 8 },
    figures: { alignItems: "flex-end" },
    overtimeFigure: { marginLeft: "auto", alignItems: "flex-end", paddingBottom: 2 },
    bar: { flexDirection: "row", gap: 3 },
    regular: { ...segment, backgroundColor: colors.primary },
    overtime: { ...segment, backgroundColor: colors.accent },
  };
});
