import Animated, { useAnimatedProps } from "react-native-reanimated";
import { Circle } from "react-native-svg";
import { useFillAnimation } from "./useFillAnimation";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export const RING_STROKE_WIDTH = 10;

/** Leaves room for both round caps and a gap between adjacent arcs. */
const ARC_SPACING = RING_STROKE_WIDTH + 3;
/** A dash of length 0 has no caps, so the smallest segment would disappear. */
const MIN_ARC_LENGTH = 0.5;

type Props = { radius: number; startFraction: number; fraction: number; color: string };

/** An arc around the origin. Fractions are of a full turn, clockwise from the top. */
export function RingArc({ radius, startFraction, fraction, color }: Props) {
  const circumference = 2 * Math.PI * radius;
  const spacing = fraction < 1 ? ARC_SPACING : 0;
  const startDegrees = (startFraction + spacing / 2 / circumference) * 360 - 90;
  const arcLength = useFillAnimation(Math.max(fraction * circumference - spacing, MIN_ARC_LENGTH));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference - arcLength.get(),
  }));
  return (
    <AnimatedCircle
      animatedProps={animatedProps}
      r={radius}
      fill="none"
      stroke={color}
      strokeWidth={RING_STROKE_WIDTH}
      strokeLinecap="round"
      strokeDasharray={[circumference, circumference]}
      transform={`rotate(${startDegrees})`}
    />
  );
}
