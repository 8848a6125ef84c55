import type { PermissionStatus } from "../../src/domain/dependencies/PermissionStatus";
import type { DeviceFakes } from "../fakes/createDeviceFakes";

const SETTINGS_KEY = "preview.deviceSettings";

export type DeviceSettings = {
  isOnline: boolean;
  cameraPermission: PermissionStatus;
  locationPermission: PermissionStatus;
};

export type PreviewControls = {
  updateSettings: (changes: Partial<DeviceSettings>) => void;
  emitScan: (value: string) => void;
  emitPushOpen: (alertId: string) => void;
};

declare global {
  interface Window {
    /** The panel and the browser tests drive the fakes through this object. */
    previewControls: PreviewControls;
  }
}

export function readDeviceSettings(): DeviceSettings {
  return {
    isOnline: true,
    cameraPermission: "granted",
    locationPermission: "granted",
    ...JSON.parse(sessionStorage.getItem(SETTINGS_KEY) ?? "{}"),
  };
}

/** Applies the stored settings to `fakes`, and returns the controls that change them. */
export function connectPreviewControls(fakes: DeviceFakes): PreviewControls {
  function updateSettings(changes: Partial<DeviceSettings>): void {
    sessionStorage.setItem(SETTINGS_KEY, JSON.stringify({ ...readDeviceSettings(), ...changes }));
    const { isOnline, cameraPermission, locationPermission } = changes;
    if (isOnline !== undefined) fakes.network.setOnline(isOnline);
    if (cameraPermission) fakes.permissions.camera.setStatus(cameraPermission);
    if (locationPermission) fakes.permissions.location.setStatus(locationPermission);
  }

  updateSettings(readDeviceSettings());
  return {
    updateSettings,
    emitScan: fakes.barcodeScanner.emitScan,
    emitPushOpen: fakes.push.emitOpen,
  };
}
