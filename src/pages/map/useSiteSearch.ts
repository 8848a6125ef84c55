import { useMemo, useState } from "react";
import type { SiteResponse } from "../../api/generated";
import { filterSites, sortSites } from "./siteOrder";

export function useSiteSearch(sites: SiteResponse[] | undefined) {
  const [searchText, setSearchText] = useState("");
  const sortedSites = useMemo(() => sortSites(sites ?? []), [sites]);
  return { searchText, setSearchText, matchingSites: filterSites(sortedSites, searchText) };
}
