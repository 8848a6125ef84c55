import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../../theme/layout";

/** Cancels the padding of the `ListRow` at the top of a `Card`. */
export function CardHeader({ children }: { children: ReactNode }) {
  return <View style={styles.header}>{children}</View>;
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -SPACING.rowPadding, marginVertical: -11 },
});
