import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Row } from "./Row";
import { Skeleton } from "./Skeleton";

type Props = { hasTags?: boolean; style?: StyleProp<ViewStyle> };

/** The shape of an icon container beside a title and a subtitle. */
export function RowSkeleton({ hasTags, style }: Props) {
  return (
    <View style={[styles.row, style]}>
      <Skeleton width={40} height={40} />
      <View style={styles.lines}>
        <Skeleton width="75%" />
        <Skeleton width="45%" height={10} />
        {hasTags && (
          <Row gap={6}>
            <Skeleton width={76} height={24} />
            <Skeleton width={52} height={24} />
          </Row>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12 },
  lines: { flex: 1, justifyContent: "center", gap: 6 },
});
