import { createFakePush } from "../fakePush";
import { createFakeBarcodeScanner } from "./fakeBarcodeScanner";
import { createFakeLocation } from "./fakeLocation";
import { createFakeNetwork } from "./fakeNetwork";
import { createFakePermission } from "./fakePermission";

/** Creates the fakes that the browser preview and the Jest tests share. */
export function createDeviceFakes() {
  const permissions = { camera: createFakePermission(), location: createFakePermission() };
  return {
    permissions,
    barcodeScanner: createFakeBarcodeScanner(permissions.camera),
    location: createFakeLocation(permissions.location),
    network: createFakeNetwork(),
    push: createFakePush(),
  };
}

export type DeviceFakes = ReturnType<typeof createDeviceFakes>;
