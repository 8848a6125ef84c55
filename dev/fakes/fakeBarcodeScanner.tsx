import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import type {
  BarcodeScanner,
  ScannerViewProps,
} from "../../src/domain/dependencies/BarcodeScanner";
import { createEmitter } from "./createEmitter";
import type { FakePermission } from "./fakePermission";

interface FakeBarcodeScanner extends BarcodeScanner {
  /** Reports `value` to the mounted scanner view, as one camera frame does. */
  emitScan(value: string): void;
}

export function createFakeBarcodeScanner(permission: FakePermission): FakeBarcodeScanner {
  const scans = createEmitter<string>();

  function ScannerView({ isTorchOn, onScan }: ScannerViewProps) {
    useEffect(() => scans.subscribe(onScan), [onScan]);
    const backgroundColor = isTorchOn ? "#6B625B" : "#35302C";
    return <View testID="scanner-view" style={[StyleSheet.absoluteFill, { backgroundColor }]} />;
  }

  return {
    getPermission: permission.getPermission,
    requestPermission: permission.requestPermission,
    ScannerView,
    emitScan: scans.emit,
  };
}
