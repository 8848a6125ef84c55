import type { ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { createStylesHook } from "../../theme/createStylesHook";
import { RADII } from "../../theme/layout";

type Props = { children: ReactNode; onConfirm: () => void; onDismiss: () => void };

/** A native modal, so that it also opens above a modal screen or a bottom sheet. */
export function DatePickerDialog({ children, onConfirm, onDismiss }: Props) {
  const styles = useStyles();
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={styles.container}>
        <Pressable role="button" aria-label="Close" style={styles.scrim} onPress={onDismiss} />
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content} bounces={false}>
          {children}
          <View style={styles.actions}>
            <Button
              label="Cancel"
              variant="muted"
              isCompact
              style={styles.action}
              onPress={onDismiss}
            />
            <Button label="Done" isCompact style={styles.action} onPress={onConfirm} />
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flex: 1, alignItems: "center", justifyContent: "center" },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim, opacity: 0.45 },
  dialog: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 352,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: { alignItems: "center", paddingTop: 8 },
  actions: { alignSelf: "stretch", flexDirection: "row", gap: 10, padding: 16 },
  action: { flex: 1 },
}));
