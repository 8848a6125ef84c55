import type { StyleProp, ViewStyle } from "react-native";
import { Card } from "./Card";
import { RowSkeleton } from "./RowSkeleton";
import { Skeleton } from "./Skeleton";

type Props = {
  /** `list` has the shape of a list card with two tags. */
  variant?: "standard" | "list";
  /** The height of a block that stands for a chart, photos or text. */
  bodyHeight?: number;
  style?: StyleProp<ViewStyle>;
};

export function CardSkeleton({ variant, bodyHeight, style }: Props) {
  return (
    <Card accessible role="progressbar" aria-label="Loading" variant={variant} style={style}>
      <RowSkeleton hasTags={variant === "list"} />
      {bodyHeight ? <Skeleton height={bodyHeight} /> : null}
    </Card>
  );
}
