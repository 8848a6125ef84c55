import { Banner } from "../../components/Banner";
import { LocationPermissionBanner } from "../../components/LocationPermissionBanner";
import type { PositionError } from "./useOwnPosition";

export function PositionErrorBanner({ error }: { error: PositionError }) {
  if (error === "unavailable") {
    return <Banner tone="warning" message="Couldn’t find your position. Is location turned on?" />;
  }
  return <LocationPermissionBanner />;
}
