import { useId } from "react";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

type Props = { size?: number };

/** Decorative: the product's name appears beside it. Its colours are the same in both schemes. */
export function Logo({ size = 76 }: Props) {
  const backgroundId = useId();
  const pinId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 1024 1024">
        <Defs>
          <LinearGradient id={backgroundId} x1="1" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor="#54463F" />
            <Stop offset={1} stopColor="#26201D" />
          </LinearGradient>
          <LinearGradient id={pinId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor="#F78A14" />
            <Stop offset={1} stopColor="#E06A00" />
          </LinearGradient>
        </Defs>
        <Rect width={1024} height={1024} rx={230} fill={`url(#${backgroundId})`} />
        <Path
          fill={`url(#${pinId})`}
          d="M512 150c166 0 300 132 300 298 0 176-146 326-270 422a49 49 0 0 1-60 0C358 774 212 624 212 448c0-166 134-298 300-298z"
        />
        <Path
          fill="#FFFFFF"
          d="M350 490c0-76 42-138 104-162v82a11 11 0 0 0 22 0v-94a22 22 0 0 1 22-22h28a22 22 0 0 1 22 22v94a11 11 0 0 0 22 0v-82c62 24 104 86 104 162z"
        />
        <Rect x={314} y={508} width={396} height={52} rx={26} fill="#FFFFFF" />
      </Svg>
    </View>
  );
}
