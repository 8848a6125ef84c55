import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { OPEN_SETTINGS_ACTION } from "../../../components/openSettingsAction";
import { StateMessage } from "../../../components/StateMessage";
import type { ScannerViewProps } from "../../../domain/dependencies/BarcodeScanner";
import { useDependencies } from "../../../hooks/useDependencies";
import { createStylesHook } from "../../../theme/createStylesHook";
import { RADII } from "../../../theme/layout";
import { useCameraPermission } from "./useCameraPermission";

const MAX_SIZE = 280;
const MIN_SIZE = 112;
const CORNER_ROTATIONS = ["0deg", "90deg", "180deg", "270deg"] as const;

/** Fills the remaining height with the largest square that fits. */
export function Viewfinder(scannerProps: ScannerViewProps) {
  const styles = useStyles();
  const { ScannerView } = useDependencies().barcodeScanner;
  const permission = useCameraPermission();
  // Only one camera preview can be active, and a covered one would keep scanning.
  const isFocused = useIsFocused();
  const [size, setSize] = useState(MAX_SIZE);

  if (permission && permission !== "granted") {
    return (
      <View style={styles.message}>
        <StateMessage
          icon="Camera"
          title="Camera permission is needed"
          message="Allow the camera to scan labels, or type the asset tag."
          action={OPEN_SETTINGS_ACTION}
        />
      </View>
    );
  }
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height, MAX_SIZE))
      }
    >
      <View
        accessible
        role="img"
        aria-label="Camera. Point it at the label."
        style={[styles.square, { width: size, height: size }]}
      >
        <View style={styles.camera}>
          {permission && isFocused && <ScannerView {...scannerProps} />}
        </View>
        {CORNER_ROTATIONS.map((rotate) => (
          <View key={rotate} style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
            <View style={styles.corner} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  message: { flexGrow: 1, justifyContent: "center" },
  area: { flexGrow: 1, minHeight: MIN_SIZE, alignItems: "center", justifyContent: "center" },
  square: { position: "absolute" },
  camera: {
    flex: 1,
    margin: 2,
    overflow: "hidden",
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  corner: {
    width: "22%",
    height: "22%",
    borderTopWidth: 5,
    borderLeftWidth: 5,
    borderTopLeftRadius: RADII.sheet,
    borderColor: colors.accent,
  },
}));
