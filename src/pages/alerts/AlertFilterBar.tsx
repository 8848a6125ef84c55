import { Row } from "../../components/Row";
import { ALERT_STATES, SEVERITIES } from "../../domain/statusLabels";
import type { AlertFilters } from "../../services/alertCache";
import { useSitesQuery } from "../../services/siteService";
import { FilterChip } from "./FilterChip";

type Props = { filters: AlertFilters; onChange: (changes: AlertFilters) => void };

export function AlertFilterBar({ filters, onChange }: Props) {
  const sites = useSitesQuery().data ?? [];
  return (
    <Row>
      <FilterChip
        title="Severity"
        allLabel="All severities"
        options={listOptions(SEVERITIES)}
        value={filters.severity}
        onChange={(severity) => onChange({ severity })}
      />
      <FilterChip
        title="Status"
        allLabel="All statuses"
        options={listOptions(ALERT_STATES)}
        value={filters.state}
        onChange={(state) => onChange({ state })}
      />
      <FilterChip
        title="Site"
        allLabel="All sites"
        placeholder="All sites"
        options={sites.map((site) => ({ value: site.id, label: site.name }))}
        value={filters.siteId}
        onChange={(siteId) => onChange({ siteId })}
      />
    </Row>
  );
}

function listOptions<Value extends string>(labels: Record<Value, { label: string }>) {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value].label }));
}
