import { useState } from "react";
import type { DeviceStatus } from "../../../api/generated";
import { CachedDataBanner } from "../../../components/CachedDataBanner";
import { useDevicesQuery, useEquipmentCountsQuery } from "../../../services/deviceService";
import type { SiteTabProps } from "../../SiteTabProps";
import { DeviceList } from "../common/DeviceList";
import { DeviceStatusFilter } from "../common/DeviceStatusFilter";

export function EquipmentTab({ site }: SiteTabProps) {
  const [status, setStatus] = useState<DeviceStatus>();
  const devicesQuery = useDevicesQuery({ siteId: site.id, status });
  const countsQuery = useEquipmentCountsQuery(site.id);
  return (
    <>
      <CachedDataBanner query={devicesQuery} />
      <DeviceStatusFilter counts={countsQuery.data} value={status} onChange={setStatus} />
      <DeviceList
        key={status}
        query={devicesQuery}
        subject="equipment"
        skeletonRowCount={5}
        empty={{
          icon: "Box",
          title: "No equipment on this site",
          message: "Devices issued to this site’s crew appear here.",
        }}
        onClearFilters={status && (() => setStatus(undefined))}
      />
    </>
  );
}
