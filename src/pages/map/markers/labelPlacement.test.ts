import { unprojectPoint } from "../../../domain/map/projection";
import { selectLabelledSites } from "./labelPlacement";

const ZOOM = 2;

function buildSiteAtPoint(x, y, status = "normal") {
  return {
    id: `${x},${y}`,
    name: "Harbour Point Tower",
    status,
    ...unprojectPoint({ x, y }, ZOOM),
  };
}

test("labels sites that are far apart", () => {
  const sites = [buildSiteAtPoint(300, 500), buildSiteAtPoint(500, 500)];

  expect(selectLabelledSites(sites, [], ZOOM)).toEqual(sites);
});

test("keeps the label of the worse status when two labels overlap", () => {
  const sites = [buildSiteAtPoint(420, 500), buildSiteAtPoint(500, 500, "critical")];

  expect(selectLabelledSites(sites, [], ZOOM)).toEqual([sites[1]]);
});

test("omits a label that would cover a pin", () => {
  const sites = [buildSiteAtPoint(500, 440), buildSiteAtPoint(500, 500)];

  expect(selectLabelledSites(sites, [], ZOOM)).toEqual([sites[1]]);
});

test("omits a label that would cover a cluster", () => {
  const clusterPosition = unprojectPoint({ x: 560, y: 520 }, ZOOM);

  expect(selectLabelledSites([buildSiteAtPoint(500, 500)], [clusterPosition], ZOOM)).toEqual([]);
});
