import { renderAsync, screen, waitFor } from "@testing-library/react-native";
import { Paths } from "expo-file-system";
import { Text } from "react-native";
import { Marker, UrlTile } from "react-native-maps";
import { emitMapReady } from "../../../tests/support/emitMapReady";
import { installFakeTileArchive } from "../../../tests/support/fakes/fakeTileArchive";
import { NativeMapView } from "./NativeMapView";

const POSITION = { lat: 60.17, lng: 24.94 };
const MARKER = {
  key: "marker",
  position: POSITION,
  size: { width: 100, height: 80 },
  anchor: { x: 50, y: 60 },
  zIndex: 1,
  content: <Text>Pin</Text>,
};

async function renderMap(onTileError = jest.fn()) {
  await renderAsync(
    <NativeMapView
      size={{ width: 390, height: 844 }}
      targetCamera={{ center: POSITION, zoom: 15 }}
      animationDurationMs={0}
      markers={[MARKER]}
      onCameraChange={jest.fn()}
      onPress={jest.fn()}
      onTileError={onTileError}
    />,
  );
  await emitMapReady();
}

beforeEach(() => Paths.document.list().forEach((entry) => entry.delete()));
afterEach(() => jest.useRealTimers());

test("converts a marker's anchor for both platforms", async () => {
  await renderMap();

  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    anchor: { x: 0.5, y: 0.75 },
    centerOffset: { x: 0, y: -20 },
  });
});

test("remounts the tile overlay when unpacking completes", async () => {
  jest.useFakeTimers();
  await renderMap();
  const initialOverlay = screen.UNSAFE_getByType(UrlTile);

  await waitFor(() => expect(screen.UNSAFE_getByType(UrlTile) === initialOverlay).toBe(false));
});

test("reports an unreadable archive and still draws the markers", async () => {
  installFakeTileArchive().write("not a zip archive");
  const onTileError = jest.fn();

  await renderMap(onTileError);

  await waitFor(() => expect(onTileError).toHaveBeenCalledTimes(1));
  expect(screen.getByText("Pin")).toBeOnTheScreen();
});
