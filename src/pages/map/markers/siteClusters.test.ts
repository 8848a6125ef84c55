import { buildClusterIndex, getVisibleItems } from "./siteClusters";

const SIZE = { width: 390, height: 844 };
const GRID_CENTER = { lat: 60.2, lng: 24.5 };
const GRID_SITES = Array.from({ length: 2000 }, (_, index) => ({
  id: `site-${index}`,
  name: `Site ${index}`,
  status: index === 1234 ? "critical" : "normal",
  lat: 60 + Math.floor(index / 50) * 0.01,
  lng: 24 + (index % 50) * 0.02,
}));
const gridIndex = buildClusterIndex(GRID_SITES);

test.each([8, 10, 11, 12, 13, 14])(
  "returns fewer than 250 markers for 2,000 sites at zoom %d",
  (zoom) => {
    const { clusters, sites } = getVisibleItems(gridIndex, { center: GRID_CENTER, zoom }, SIZE);

    expect(clusters.length + sites.length).toBeLessThan(250);
  },
);

test("returns only the sites near the view", () => {
  const { sites } = getVisibleItems(gridIndex, { center: GRID_CENTER, zoom: 17 }, SIZE);

  expect(sites.map((site) => site.id)).toEqual(["site-1025"]);
});

test("gives a cluster the worst status of its sites", () => {
  const { clusters } = getVisibleItems(gridIndex, { center: GRID_CENTER, zoom: 3 }, SIZE);

  expect(clusters).toMatchObject([{ siteCount: 2000, worstStatus: "critical" }]);
});
