import { Banner } from "./Banner";
import { OPEN_SETTINGS_ACTION } from "./openSettingsAction";

export function LocationPermissionBanner() {
  return (
    <Banner tone="warning" message="Location permission is needed" action={OPEN_SETTINGS_ACTION} />
  );
}
