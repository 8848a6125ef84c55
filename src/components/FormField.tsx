import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "./Banner";
import { Row } from "./Row";
import { Text } from "./Text";

type Props = {
  label?: string;
  counter?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
};

/** The label above a form control and the hint or error below it. */
export function FormField({ label, counter, hint, error, children }: Props) {
  return (
    <View style={styles.field}>
      {label || counter ? (
        <Row>
          <Text variant="caption" weight="700" color="textSecondary" style={styles.label}>
            {label}
          </Text>
          {counter ? (
            <Text variant="caption" color="textSecondary" isTabular>
              {counter}
            </Text>
          ) : null}
        </Row>
      ) : null}
      {children}
      {error ? <Banner tone="critical" message={error} /> : null}
      {hint && !error ? (
        <Text variant="footnote" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  label: { flexGrow: 1, letterSpacing: 0.4, textTransform: "uppercase" },
});
