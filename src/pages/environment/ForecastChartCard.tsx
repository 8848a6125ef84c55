import { StyleSheet, View } from "react-native";
import { Banner } from "../../components/Banner";
import { IconContainer } from "../../components/IconContainer";
import { MetricValue } from "../../components/MetricValue";
import { Text } from "../../components/Text";
import { formatMetricValue, METRICS } from "../../domain/readings";
import { SERIES_DURATION_MS, type ChartPoint } from "../../domain/series";
import { formatTime, HOUR_MS } from "../../utils/instants";
import { ChartCard } from "./ChartCard";
import type { UpcomingForecast } from "./upcomingForecast";

type Props = { forecast: UpcomingForecast; basis: string; timeZone: string };

export function ForecastChartCard({ forecast, basis, timeZone }: Props) {
  const { metric, unit, points, current, low, high } = forecast;
  const { label } = METRICS[metric];
  const formatValue = ({ value }: ChartPoint) => formatMetricValue(metric, value);
  const range = `High ${formatValue(high)}, low ${formatValue(low)}`;

  return (
    <ChartCard
      points={points}
      timeRange={[current.time, current.time + SERIES_DURATION_MS]}
      timeZone={timeZone}
      nowEdge="start"
      thresholds={[]}
      line={{ color: "info", maxGapMs: HOUR_MS, isDashed: true }}
      marker={{ index: 0, color: "info" }}
      aria-label={`${label} forecast. ${range} ${unit}`}
    >
      {(inspectedPoint) => (
        <>
          <Banner tone="info" message="Forecast, not measured" />
          <View style={styles.summary}>
            <View style={styles.text}>
              <MetricValue
                variant="display"
                value={formatValue(inspectedPoint ?? current)}
                unit={unit}
              />
              <Text variant="footnote" weight="600">
                {inspectedPoint
                  ? `${label} at ${formatTime(inspectedPoint.time, timeZone)}`
                  : `${label} · ${range}`}
              </Text>
              <Text variant="footnote" color="textSecondary">
                {basis}
              </Text>
            </View>
            <IconContainer icon="Activity" tone="info" size={56} />
          </View>
        </>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: 4 },
  text: { flex: 1 },
});
