import type { DeviceResponse } from "../../../api/generated";

export type DeviceActionProps = {
  device: DeviceResponse;
  /** Called when the action's sheet opens or closes. Must keep its identity between renders. */
  onSheetToggle?: (isOpen: boolean) => void;
};
