import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import type { Position } from "../../../domain/dependencies/LocationService";
import type { MapMarker } from "../../../domain/dependencies/MapView";
import { useTheme } from "../../../theme/ThemeProvider";
import { MARKER_Z_INDEXES } from "./markerZIndexes";

const RADIUS = 23;
const SIZE = { width: 2 * RADIUS, height: 2 * RADIUS };

function PositionDot() {
  const { infoFill, onFill } = useTheme().colors;
  return (
    <View accessible role="img" aria-label="Your position">
      <Svg {...SIZE}>
        <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={infoFill} opacity={0.22} />
        <Circle cx={RADIUS} cy={RADIUS} r={8.5} fill={infoFill} stroke={onFill} strokeWidth={3} />
      </Svg>
    </View>
  );
}

export function createOwnPositionMarker(position: Position): MapMarker {
  return {
    key: "own-position",
    position,
    size: SIZE,
    anchor: { x: RADIUS, y: RADIUS },
    zIndex: MARKER_Z_INDEXES.ownPosition,
    content: <PositionDot />,
  };
}
