import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Card } from "./Card";
import { Shake } from "./Shake";

type Props = {
  form: { submitCount: number; isSubmitting: boolean; isValid: boolean };
  children: ReactNode;
};

/** Holds a form's fields, and shakes when a submission ends with a field error. */
export function FormCard({ form: { submitCount, isSubmitting, isValid }, children }: Props) {
  const [rejectionCount, setRejectionCount] = useState(0);
  if (!isValid && !isSubmitting && rejectionCount !== submitCount) setRejectionCount(submitCount);
  return (
    <Shake rejectionCount={rejectionCount}>
      <Card style={styles.card}>{children}</Card>
    </Shake>
  );
}

const styles = StyleSheet.create({
  card: { gap: 20 },
});
