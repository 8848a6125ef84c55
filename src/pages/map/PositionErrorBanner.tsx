import { Linking } from "react-native";
import { Banner } from "../../components/Banner";
import type { PositionError } from "./useOwnPosition";

export function PositionErrorBanner({ error }: { error: PositionError }) {
  if (error === "unavailable") {
    return <Banner tone="warning" message="Couldn’t find your position. Is location turned on?" />;
  }
  return (
    <Banner
      tone="warning"
      message="Location permission is needed"
      action={{ label: "Open Settings", onPress: () => void Linking.openSettings() }}
    />
  );
}
