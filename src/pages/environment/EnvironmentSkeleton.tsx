import { StyleSheet } from "react-native";
import { CardSkeleton } from "../../components/CardSkeleton";
import { Row } from "../../components/Row";
import { SPACING } from "../../theme/layout";

const TILE_COUNT = 4;

export function EnvironmentSkeleton() {
  return (
    <>
      <CardSkeleton bodyHeight={228} />
      <Row gap={SPACING.tileGap}>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <CardSkeleton key={index} bodyHeight={28} style={styles.tile} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: "40%" },
});
