import type { ForecastResponse, Metric } from "../../api/generated";
import { FadeIn } from "../../components/FadeIn";
import { MetricCard } from "../../components/MetricCard";
import { Row } from "../../components/Row";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { SectionTitle } from "../../components/SectionTitle";
import { StateMessage } from "../../components/StateMessage";
import type { RefreshHandler } from "../../components/useRefreshControl";
import { describeAirQuality } from "../../domain/airQuality";
import { formatMetricValue, METRICS } from "../../domain/readings";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { SPACING } from "../../theme/layout";
import { formatTime } from "../../utils/instants";
import { formatCount } from "../../utils/text";
import { ForecastChartCard } from "./ForecastChartCard";
import { listUpcomingForecasts } from "./upcomingForecast";
import { useChartSelection } from "./useChartSelection";

type Props = { response: ForecastResponse; timeZone: string; onRefresh: RefreshHandler };

export function SiteForecast({ response, timeZone, onRefresh }: Props) {
  const { selectedKey, selectKey, scrollViewRef } = useChartSelection<Metric>();
  const forecasts = listUpcomingForecasts(response, useCurrentTime());
  const selectedForecast = forecasts.find(({ metric }) => metric === selectedKey) ?? forecasts[0];
  const otherForecasts = forecasts.filter((forecast) => forecast !== selectedForecast);
  const pm25Points = forecasts.find(({ metric }) => metric === "pm25")?.points;

  if (!selectedForecast) {
    return (
      <ScreenScrollView onRefresh={onRefresh}>
        <StateMessage
          icon="Clock"
          tone="neutral"
          title="This forecast has expired"
          message="A new one loads as soon as there is a connection."
        />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView ref={scrollViewRef} onRefresh={onRefresh}>
      <FadeIn>
        <ForecastChartCard
          forecast={selectedForecast}
          basis={describeBasis(response)}
          timeZone={timeZone}
        />
      </FadeIn>
      {(pm25Points || otherForecasts.length > 0) && (
        <SectionTitle title="Weather and air quality" trailingText="This site has no sensors" />
      )}
      <FadeIn index={1}>
        <Row gap={SPACING.tileGap}>
          {pm25Points && (
            <MetricCard
              icon="Cloud"
              tone="info"
              label="Air quality"
              value={describeAirQuality(pm25Points.map(({ value }) => value))}
              detail={`Next ${formatCount(pm25Points.length, "hour")}`}
              onPress={() => selectKey("pm25")}
            />
          )}
          {otherForecasts.map(({ metric, unit, current, high }) => (
            <MetricCard
              key={metric}
              icon={METRICS[metric].icon}
              tone="info"
              label={METRICS[metric].label}
              value={formatMetricValue(metric, current.value)}
              unit={unit}
              detail={`Up to ${formatMetricValue(metric, high.value)} at ${formatTime(high.time, timeZone)}`}
              onPress={() => selectKey(metric)}
            />
          ))}
        </Row>
      </FadeIn>
    </ScreenScrollView>
  );
}

function describeBasis({ sourceSiteCount, nearestDistanceKm }: ForecastResponse): string {
  const distance = `${Math.max(Math.round(nearestDistanceKm ?? 0), 1)} km`;
  return sourceSiteCount === 1
    ? `From 1 site, ${distance} away`
    : `From ${sourceSiteCount} sites, nearest ${distance}`;
}
