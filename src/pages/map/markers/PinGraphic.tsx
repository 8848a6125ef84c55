import Svg, { Circle, G, Path } from "react-native-svg";
import type { SiteStatus } from "../../../api/generated";
import { SITE_STATUSES } from "../../../domain/statusLabels";
import { useTheme } from "../../../theme/ThemeProvider";
import { TONES } from "../../../theme/tones";

/** At scale 1. The square graphic holds the 48 × 57 pin and the halo of a critical site. */
export const PIN_GRAPHIC_SIZE = 74;
export const PIN_TIP_Y = 68;
const VIEW_BOX = `-13 -12 ${PIN_GRAPHIC_SIZE} ${PIN_GRAPHIC_SIZE}`;

const OUTLINE_PATHS: Record<SiteStatus, string> = {
  normal: "M24 1.5a22.5 22.5 0 0 1 8 43.5L24 55l-8-10A22.5 22.5 0 0 1 24 1.5z",
  warning:
    "M19.5 3.5a5.2 5.2 0 0 1 9 0l20 34a5 5 0 0 1-4.3 7.5H31l-7 10-7-10H3.8a5 5 0 0 1-4.3-7.5z",
  critical:
    "M21 .8a6 6 0 0 1 6 0l15.5 9a6 6 0 0 1 3 5.2v18a6 6 0 0 1-3 5.2L31 45l-7 10-7-10-11.5-6.8a6 6 0 0 1-3-5.2V15a6 6 0 0 1 3-5.2z",
  closed:
    "M12 4h24a9 9 0 0 1 9 9v23a9 9 0 0 1-9 9h-5l-7 10-7-10h-5a9 9 0 0 1-9-9V13a9 9 0 0 1 9-9z",
};

const GLYPH_STROKES = {
  normal: { d: "M15.5 24.5l6 6 11-12", strokeWidth: 4 },
  warning: { d: "M24 17v11M24 35.5v.1", strokeWidth: 4.5 },
  critical: { d: "M24 13v13M24 34v.1", strokeWidth: 5 },
};

const PADLOCK_PATH =
  "M12.001 17.35a1.63 1.63 0 1 0 0-3.26 1.63 1.63 0 0 0 0 3.26ZM18.28 9.53V8.28C18.28 5.58 17.63 2 12 2S5.72 5.58 5.72 8.28v1.25C2.92 9.88 2 11.3 2 14.79v1.86C2 20.75 3.25 22 7.35 22h9.3c4.1 0 5.35-1.25 5.35-5.35v-1.86c0-3.49-.92-4.91-3.72-5.26ZM12 18.74c-1.67 0-3.02-1.36-3.02-3.02 0-1.67 1.36-3.02 3.02-3.02a3.03 3.03 0 0 1 3.02 3.02c0 1.67-1.35 3.02-3.02 3.02Zm-4.65-9.3h-.23V8.28c0-2.93.83-4.88 4.88-4.88s4.88 1.95 4.88 4.88v1.17H7.35v-.01Z";

type Props = { status: SiteStatus; scale: number };

export function PinGraphic({ status, scale }: Props) {
  const { colors } = useTheme();
  const { fill, onFill } = TONES[SITE_STATUSES[status].tone];
  const size = PIN_GRAPHIC_SIZE * scale;
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      {status === "critical" && <Circle cx={24} cy={25} r={37} fill={colors[fill]} opacity={0.2} />}
      <G stroke={colors[onFill]} strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={OUTLINE_PATHS[status]}
          fill={colors[fill]}
          strokeWidth={status === "warning" ? 2 : 3}
        />
        {status !== "closed" && <Path {...GLYPH_STROKES[status]} fill="none" />}
      </G>
      {status === "closed" && (
        <Path d={PADLOCK_PATH} fill={colors[onFill]} transform="translate(11 11) scale(1.083)" />
      )}
    </Svg>
  );
}
