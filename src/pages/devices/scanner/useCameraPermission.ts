import { focusManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { PermissionStatus } from "../../../domain/dependencies/PermissionStatus";
import { useDependencies } from "../../../hooks/useDependencies";

/** Asks on mount, and checks again when the user returns, perhaps from the system settings. */
export function useCameraPermission(): PermissionStatus | undefined {
  const { barcodeScanner } = useDependencies();
  const [status, setStatus] = useState<PermissionStatus>();
  useEffect(() => {
    void barcodeScanner.requestPermission().then(setStatus);
    return focusManager.subscribe((isForeground) => {
      if (isForeground) void barcodeScanner.getPermission().then(setStatus);
    });
  }, [barcodeScanner]);
  return status;
}
