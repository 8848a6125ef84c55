import type { Profile, TokenPair } from "../../src/api/generated";
import type { PermissionStatus } from "../../src/domain/dependencies/PermissionStatus";
import type { DeviceFakes } from "../fakes/createDeviceFakes";

const SETTINGS_KEY = "preview.deviceSettings";

export type DeviceSettings = {
  isOnline: boolean;
  cameraPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  /** Applies at the next launch. */
  fontScale: number;
  /** False for an Android build without a maps key. Applies at the next launch. */
  hasMap: boolean;
};

export type PreviewControls = {
  updateSettings: (changes: Partial<DeviceSettings>) => void;
  emitScan: (value: string) => void;
  emitPushOpen: (alertId: string) => void;
  restartApp: () => void;
};

declare global {
  interface Window {
    /** The panel and the browser tests drive the fakes through this object. */
    previewControls: PreviewControls;
    /** The browser tests set these two before the app starts. */
    initialDeviceSettings?: Partial<DeviceSettings>;
    initialSession?: { user: Profile; tokens: TokenPair };
  }
}

export function readDeviceSettings(): DeviceSettings {
  return {
    isOnline: true,
    cameraPermission: "granted",
    locationPermission: "granted",
    fontScale: 1,
    hasMap: true,
    ...window.initialDeviceSettings,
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
    restartApp: () => window.location.reload(),
  };
}
