import type { SiteResponse } from "../api/generated";

export type SiteTab = "overview" | "updates" | "diary" | "environment" | "equipment";

export type SiteTabProps = {
  site: SiteResponse;
  /** The sensor that an alert links to. */
  sensorId?: string;
};
