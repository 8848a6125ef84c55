import { Circle, type AnimatedProp } from "@shopify/react-native-skia";

const RADIUS = 6;
const OUTLINE_WIDTH = 2;

type Props = {
  x: AnimatedProp<number>;
  y: AnimatedProp<number>;
  color: string;
  outlineColor: string;
};

export function ChartDot({ x, y, color, outlineColor }: Props) {
  return (
    <>
      <Circle cx={x} cy={y} r={RADIUS + OUTLINE_WIDTH} color={outlineColor} />
      <Circle cx={x} cy={y} r={RADIUS} color={color} />
    </>
  );
}
