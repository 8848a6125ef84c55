import type { Position } from "../../../domain/dependencies/LocationService";
import type { Point, Size } from "../../../domain/geometry";
import { projectPosition } from "../../../domain/map/projection";
import type { SiteLocation } from "../../../services/siteService";
import { compareStatuses } from "../siteOrder";

export const MAX_LABEL_WIDTH = 160;
const LABEL_HEIGHT = 24;
const LABEL_PADDING = 18;
/** An estimate, because a marker is placed before its text is measured. */
const CHARACTER_WIDTH = 6.5;
/** From the tip of a pin to the centre of its label. */
const LABEL_OFFSET = 15;
const PIN_SIZE = { width: 48, height: 57 };
const CLUSTER_SIZE = { width: 56, height: 56 };

type CenteredRectangle = Point & Size;

function hasOverlap(first: CenteredRectangle, second: CenteredRectangle): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

/** Returns the sites whose label covers no marker and no label of a site with a worse status. */
export function selectLabelledSites(
  sites: SiteLocation[],
  clusterPositions: Position[],
  zoom: number,
): SiteLocation[] {
  function getRectangle(position: Position, offsetY: number, size: Size): CenteredRectangle {
    const { x, y } = projectPosition(position, zoom);
    return { x, y: y + offsetY, ...size };
  }

  const obstacles = [
    ...sites.map((site) => getRectangle(site, -PIN_SIZE.height / 2, PIN_SIZE)),
    ...clusterPositions.map((position) => getRectangle(position, 0, CLUSTER_SIZE)),
  ];
  const sortedSites = [...sites].sort((first, second) =>
    compareStatuses(first.status, second.status),
  );
  const labelledSites: SiteLocation[] = [];
  for (const site of sortedSites) {
    const width = Math.min(site.name.length * CHARACTER_WIDTH + LABEL_PADDING, MAX_LABEL_WIDTH);
    const label = getRectangle(site, LABEL_OFFSET, { width, height: LABEL_HEIGHT });
    if (obstacles.some((obstacle) => hasOverlap(obstacle, label))) continue;
    obstacles.push(label);
    labelledSites.push(site);
  }
  return labelledSites;
}
