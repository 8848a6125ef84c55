import * as Location from "expo-location";
import type { LocationService, Position } from "../domain/dependencies/LocationService";
import { awaitOrNull } from "./awaitOrNull";
import { getPermissionStatus } from "./getPermissionStatus";

const POSITION_TIMEOUT_MS = 15_000;
const OPTIONS: Location.LocationOptions = {
  // Lower accuracies use Wi-Fi and cell towers only, which a remote site may lack.
  accuracy: Location.Accuracy.High,
  // By default Android shows a settings dialog on every request while location services are off.
  mayShowUserSettingsDialog: false,
};

function extractPosition({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const nativeLocation: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(getPermissionStatus),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(getPermissionStatus),
  async getPosition() {
    const location = await awaitOrNull(
      Location.getCurrentPositionAsync(OPTIONS),
      POSITION_TIMEOUT_MS,
    );
    return location && extractPosition(location);
  },
  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      { ...OPTIONS, distanceInterval: 5 },
      (location) => listener(extractPosition(location)),
    );
    return () => subscription.remove();
  },
};
