import { INITIAL_ZOOM, panZoom, scaleZoom } from "./zoom";

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

test("keeps the focal point stationary while scaling", () => {
  const zoom = scaleZoom(INITIAL_ZOOM, 2, { x: 300, y: 300 }, VIEWPORT);

  expect(zoom).toEqual({ x: -100, y: 100, scale: 2 });
});

test.each([
  [0.1, 1],
  [50, 5],
])("limits a factor of %d to a scale of %d", (factor, expectedScale) => {
  expect(scaleZoom(INITIAL_ZOOM, factor, CENTER, VIEWPORT).scale).toBe(expectedScale);
});

test("stops panning at the content's edges", () => {
  const zoom = panZoom({ x: 0, y: 0, scale: 2 }, { x: 1000, y: -1000 }, VIEWPORT);

  expect(zoom).toEqual({ x: 200, y: -400, scale: 2 });
});
