import { fitCamera, getZoomCorrection } from "./camera";
import { getCameraBounds, projectPosition } from "./projection";

// Operators regenerate the manifest, so the tests supply their own.
jest.mock("../../../assets/tiles.json", () => ({
  coverage: [
    { zoom: 5, west: -180, south: -85, east: 180, north: 85 },
    { zoom: 17, west: 24.9, south: 60.1, east: 25, north: 60.2 },
  ],
}));

const SIZE = { width: 400, height: 800 };
const PADDING = { top: 200, bottom: 100, horizontal: 50 };
const HELSINKI = { lat: 60.17, lng: 24.94 };
const SYDNEY = { lat: -33.87, lng: 151.21 };

function getScreenY(position, { center, zoom }) {
  return projectPosition(position, zoom).y - projectPosition(center, zoom).y + SIZE.height / 2;
}

test("fits positions between the top and bottom padding", () => {
  const northernPosition = { ...HELSINKI, lat: 60.18 };

  const camera = fitCamera([HELSINKI, northernPosition], SIZE, PADDING);

  expect(getScreenY(northernPosition, camera)).toBeCloseTo(200);
  expect(getScreenY(HELSINKI, camera)).toBeCloseTo(700);
});

test("shows a single position at maxZoom", () => {
  expect(fitCamera([HELSINKI], SIZE, PADDING, 17).zoom).toBe(17);
});

test("shifts the view away from the edge of the street tiles", () => {
  const camera = fitCamera([{ lat: 60.17, lng: 24.999 }], SIZE, PADDING, 17);

  expect(getCameraBounds(camera, SIZE).east).toBeCloseTo(25, 6);
});

test("shows a position outside the street tiles on the world map", () => {
  expect(fitCamera([SYDNEY], SIZE, PADDING, 17).zoom).toBe(6);
});

test("centres on the first position if the positions cannot all fit", () => {
  expect(fitCamera([SYDNEY, HELSINKI], SIZE, PADDING).center.lng).toBeCloseTo(SYDNEY.lng);
});

test("zooms out of an area without street tiles", () => {
  expect(getZoomCorrection({ center: SYDNEY, zoom: 12 }, SIZE)).toEqual({
    center: SYDNEY,
    zoom: 7,
  });
});

test("keeps the zoom while street tiles are partly visible", () => {
  expect(getZoomCorrection({ center: { lat: 60.17, lng: 25.001 }, zoom: 16 }, SIZE)).toBeNull();
});
