import { useEffect, useState } from "react";
import type { DeviceActionProps } from "./DeviceActionProps";

/** Also reports a sheet as closed when its action unmounts. */
export function useActionSheet(onSheetToggle: DeviceActionProps["onSheetToggle"]) {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    if (!isOpen) return;
    onSheetToggle?.(true);
    return () => onSheetToggle?.(false);
  }, [isOpen, onSheetToggle]);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
