import type { ComponentType } from "react";
import type { PermissionStatus } from "./PermissionStatus";

export type ScannerViewProps = {
  isTorchOn: boolean;
  /** Called for every frame that contains a code, so the same value repeats. */
  onScan: (value: string) => void;
};

export interface BarcodeScanner {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** A camera preview that fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
}
