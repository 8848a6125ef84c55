import type { SiteResponse, SiteStatus } from "../../api/generated";

/** Worst status first. */
export const STATUS_ORDER: SiteStatus[] = ["critical", "warning", "normal", "closed"];

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const nameCollator = new Intl.Collator(undefined, { numeric: true });

export function compareStatuses(first: SiteStatus, second: SiteStatus): number {
  return STATUS_ORDER.indexOf(first) - STATUS_ORDER.indexOf(second);
}

export function sortSites(sites: SiteResponse[]): SiteResponse[] {
  return [...sites].sort(
    (first, second) =>
      compareStatuses(first.status, second.status) || nameCollator.compare(first.name, second.name),
  );
}

function normalizeText(text: string): string {
  return text.normalize("NFD").replace(COMBINING_MARKS, "").toLowerCase();
}

/** Keeps the sites whose name contains every word of `searchText`, ignoring case and accents. */
export function filterSites(sites: SiteResponse[], searchText: string): SiteResponse[] {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  return sites.filter((site) => words.every((word) => normalizeText(site.name).includes(word)));
}
