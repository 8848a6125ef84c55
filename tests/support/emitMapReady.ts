import { fireEventAsync, screen } from "@testing-library/react-native";

/** react-native-maps mounts its markers only after the native view reports that it is ready. */
export async function emitMapReady(): Promise<void> {
  await fireEventAsync(await screen.findByTestId("map"), "mapReady");
}
