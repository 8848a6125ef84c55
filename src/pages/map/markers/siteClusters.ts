import Supercluster from "supercluster";
import type { SiteStatus } from "../../../api/generated";
import type { Position } from "../../../domain/dependencies/LocationService";
import type { Size } from "../../../domain/geometry";
import { getCameraBounds, TILE_SIZE, type Camera } from "../../../domain/map/projection";
import type { SiteLocation } from "../../../services/siteService";
import { compareStatuses } from "../siteOrder";

/** In dp at a whole zoom level; slightly more than the width of a pin. */
const CLUSTER_RADIUS = 56;
/** Above every zoom that the map reaches, so that coincident sites never overlap as pins. */
const MAX_CLUSTER_ZOOM = 20;
/** Markers this many dp outside the view are mounted, so that they are there during a pan. */
const OVERSCAN = 160;

type ClusterIndex = Supercluster<SiteLocation, { status: SiteStatus }>;
export type SiteCluster = {
  id: number;
  position: Position;
  siteCount: number;
  worstStatus: SiteStatus;
};

export function buildClusterIndex(sites: SiteLocation[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ status }) => ({ status }),
    reduce: (cluster, { status }) => {
      if (compareStatuses(status, cluster.status) < 0) cluster.status = status;
    },
  });
  return index.load(
    sites.map((site) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [site.lng, site.lat] },
      properties: site,
    })),
  );
}

/** Returns the clusters and the unclustered sites that `camera` shows. */
export function getVisibleItems(
  index: ClusterIndex,
  camera: Camera,
  { width, height }: Size,
): { clusters: SiteCluster[]; sites: SiteLocation[] } {
  const paddedSize = { width: width + 2 * OVERSCAN, height: height + 2 * OVERSCAN };
  const { west, south, east, north } = getCameraBounds(camera, paddedSize);
  const features = index.getClusters([west, south, east, north], camera.zoom);
  const clusters: SiteCluster[] = [];
  const sites: SiteLocation[] = [];
  for (const { geometry, properties } of features) {
    if ("cluster" in properties) {
      const [lng, lat] = geometry.coordinates as [number, number];
      const { cluster_id: id, point_count: siteCount, status: worstStatus } = properties;
      clusters.push({ id, position: { lat, lng }, siteCount, worstStatus });
    } else {
      sites.push(properties);
    }
  }
  return { clusters, sites };
}

export function getClusterSites(index: ClusterIndex, cluster: SiteCluster): SiteLocation[] {
  return index.getLeaves(cluster.id, Infinity).map((feature) => feature.properties);
}
