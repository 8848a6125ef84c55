import { DashPathEffect, LinearGradient, vec } from "@shopify/react-native-skia";
import { Area, Line, Scatter, type ChartBounds, type PointsArray } from "victory-native";

const LINE_WIDTH = 2.5;

type Props = {
  positions: PointsArray;
  bounds: ChartBounds;
  /** In `#RRGGBB` format. */
  color: string;
  isDashed?: boolean;
};

/** An unbroken line above a fading area, or a dot for a single reading between two gaps. */
export function ChartSegment({ positions, bounds, color, isDashed }: Props) {
  if (positions.length === 1)
    return <Scatter points={positions} radius={LINE_WIDTH} color={color} />;
  return (
    <>
      <Area points={positions} y0={bounds.bottom} curveType="monotoneX" opacity={0.35}>
        <LinearGradient
          start={vec(0, bounds.top)}
          end={vec(0, bounds.bottom)}
          colors={[color, `${color}00`]}
        />
      </Area>
      <Line
        points={positions}
        curveType="monotoneX"
        color={color}
        strokeWidth={LINE_WIDTH}
        strokeCap="round"
        strokeJoin="round"
      >
        {isDashed && <DashPathEffect intervals={[4, 6]} />}
      </Line>
    </>
  );
}
