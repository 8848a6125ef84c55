import type { SensorSeries } from "../../api/generated";
import { FadeIn } from "../../components/FadeIn";
import { Row } from "../../components/Row";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { SectionTitle } from "../../components/SectionTitle";
import type { RefreshHandler } from "../../components/useRefreshControl";
import { sortReadingsByUrgency } from "../../domain/readings";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { SPACING } from "../../theme/layout";
import { SensorChartCard } from "./SensorChartCard";
import { SensorTile } from "./SensorTile";
import { useChartSelection } from "./useChartSelection";

type Props = {
  sensors: SensorSeries[];
  /** Defaults to the sensor with the most urgent reading. */
  initialSensorId?: string;
  timeZone: string;
  onRefresh: RefreshHandler;
};

export function SensorReadings({ sensors, initialSensorId, timeZone, onRefresh }: Props) {
  const now = useCurrentTime();
  const readings = sensors.flatMap(({ latest }) => latest ?? []);
  const { selectedKey, selectKey, scrollViewRef } = useChartSelection(
    initialSensorId ?? sortReadingsByUrgency(readings, now)[0]?.sensorId,
  );
  const selectedSensor = sensors.find(({ sensorId }) => sensorId === selectedKey) ?? sensors[0];
  const otherSensors = sensors.filter((sensor) => sensor !== selectedSensor);

  return (
    <ScreenScrollView ref={scrollViewRef} onRefresh={onRefresh}>
      <FadeIn>
        {selectedSensor && (
          <SensorChartCard sensor={selectedSensor} now={now} timeZone={timeZone} />
        )}
      </FadeIn>
      {otherSensors.length > 0 && (
        <SectionTitle title="Other sensors" trailingText="Tap to see the chart" />
      )}
      <FadeIn index={1}>
        <Row gap={SPACING.tileGap}>
          {otherSensors.map((sensor) => (
            <SensorTile
              key={sensor.sensorId}
              sensor={sensor}
              hasName={sensors.some((other) => other !== sensor && other.metric === sensor.metric)}
              now={now}
              timeZone={timeZone}
              onPress={() => selectKey(sensor.sensorId)}
            />
          ))}
        </Row>
      </FadeIn>
    </ScreenScrollView>
  );
}
