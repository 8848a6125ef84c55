import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { TradeHeadcount } from "../../api/generated";
import { Card } from "../../components/Card";
import { ProgressBar } from "../../components/ProgressBar";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { formatCount } from "../../utils/text";

// Both at font scale 1.
const TRADE_WIDTH = 96;
const DIGIT_WIDTH = 10;

type Props = { headcounts: TradeHeadcount[] };

export function HeadcountCard({ headcounts }: Props) {
  const { fontScale } = useWindowDimensions();
  const totalCount = headcounts.reduce((sum, { count }) => sum + count, 0);
  const maxCount = Math.max(...headcounts.map(({ count }) => count));
  const tradeStyle = { width: TRADE_WIDTH * fontScale, flexShrink: 1 };
  const countStyle = { minWidth: String(maxCount).length * DIGIT_WIDTH * fontScale };

  return (
    <Card style={styles.card}>
      <Row style={styles.heading}>
        <Text role="heading" variant="headline" weight="700">
          Headcount by trade
        </Text>
        <Text variant="footnote" color="textSecondary">
          {formatCount(totalCount, "person", "people")}
        </Text>
      </Row>
      {headcounts.map(({ trade, count }) => (
        <View key={trade} accessible aria-label={`${trade}: ${count}`} style={styles.row}>
          <Text variant="footnote" color="textSecondary" style={tradeStyle}>
            {trade}
          </Text>
          <View aria-hidden style={styles.bar}>
            <ProgressBar label={trade} fraction={count / maxCount} />
          </View>
          <Text variant="label" weight="700" align="right" isTabular style={countStyle}>
            {count}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  heading: { alignItems: "baseline", justifyContent: "space-between", paddingBottom: 2 },
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  bar: { flex: 1, minWidth: 40 },
});
