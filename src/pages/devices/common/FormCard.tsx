import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../../../components/Card";

export function FormCard({ children }: { children: ReactNode }) {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: 20 },
});
