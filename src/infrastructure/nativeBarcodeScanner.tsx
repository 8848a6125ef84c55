import { Camera, CameraView, type BarcodeSettings } from "expo-camera";
import { StyleSheet } from "react-native";
import type { BarcodeScanner, ScannerViewProps } from "../domain/dependencies/BarcodeScanner";
import { getPermissionStatus } from "./getPermissionStatus";

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    "qr",
    "datamatrix",
    "code128",
    "code39",
    "code93",
    "ean13",
    "ean8",
    "itf14",
    "upc_a",
    "upc_e",
  ],
};

function ScannerView({ isTorchOn, onScan }: ScannerViewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const nativeBarcodeScanner: BarcodeScanner = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(getPermissionStatus),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(getPermissionStatus),
  ScannerView,
};
