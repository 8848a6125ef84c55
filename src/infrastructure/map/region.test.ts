import { convertCameraToRegion, convertRegionToCamera } from "./region";

const SIZE = { width: 256, height: 800 };

test.each([3, 15.4])("restores a camera at zoom %d from its region", (zoom) => {
  const region = convertCameraToRegion({ center: { lat: 60.17, lng: 24.94 }, zoom }, SIZE);

  expect(convertRegionToCamera(region, SIZE)).toEqual({
    center: { lat: expect.closeTo(60.17, 6), lng: expect.closeTo(24.94, 6) },
    zoom: expect.closeTo(zoom, 6),
  });
});

test("reads the zoom of an Android region that crosses the antimeridian", () => {
  const region = { latitude: 0, longitude: 180, latitudeDelta: 90, longitudeDelta: 45 - 360 };

  expect(convertRegionToCamera(region, SIZE).zoom).toBe(3);
});
