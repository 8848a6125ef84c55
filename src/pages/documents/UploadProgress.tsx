import { StyleSheet } from "react-native";
import { Card } from "../../components/Card";
import { ProgressBar } from "../../components/ProgressBar";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";

type Props = { fraction: number };

export function UploadProgress({ fraction }: Props) {
  return (
    <Card variant="list" style={styles.card}>
      <Row style={styles.labels}>
        <Text variant="headline">Uploading…</Text>
        <Text variant="headline" color="accentText" isTabular>
          {Math.round(fraction * 100)}%
        </Text>
      </Row>
      <ProgressBar label="Upload progress" fraction={fraction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  labels: { justifyContent: "space-between" },
});
