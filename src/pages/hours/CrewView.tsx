import { useState } from "react";
import type { SiteResponse, TimesheetResponse } from "../../api/generated";
import { FigureRow } from "../../components/FigureRow";
import { CrewMemberRow, type CrewMember } from "./CrewMemberRow";
import { formatHours } from "./formatting";
import { TimesheetList } from "./TimesheetList";
import { useLatestSiteDate } from "./useLatestSiteDate";
import { getOffsetWeekStart, type WeekSelectionProps } from "./weeks";

type Props = WeekSelectionProps & { site: SiteResponse };

export function CrewView({ site, ...weekProps }: Props) {
  const today = useLatestSiteDate([site]);
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const toggleMember = (memberId: string) =>
    setExpandedIds((ids) =>
      ids.includes(memberId) ? ids.filter((id) => id !== memberId) : [...ids, memberId],
    );

  return (
    <TimesheetList
      {...weekProps}
      weekStart={getOffsetWeekStart(today, weekProps.weekOffset)}
      siteId={site.id}
      emptyMessage="Shifts appear here once someone clocks in at this site."
      summarySkeletonHeight={39}
      renderSummary={({ totalsByUser, totalHours, overtimeHours }) => (
        <FigureRow
          valueVariant="title3"
          figures={[
            { label: "People", value: String(totalsByUser.length) },
            { label: "Total hours", value: formatHours(totalHours) },
            { label: "Overtime", value: formatHours(overtimeHours), color: "accentText" },
          ]}
        />
      )}
      listRows={listCrewMembers}
      renderRow={(member) => (
        <CrewMemberRow
          member={member}
          isExpanded={expandedIds.includes(member.id)}
          onPress={() => toggleMember(member.id)}
        />
      )}
    />
  );
}

function listCrewMembers({ totalsByUser, items }: TimesheetResponse): CrewMember[] {
  const members = new Map<string, CrewMember>(
    totalsByUser.map(({ user, ...totals }) => [user.id, { ...user, ...totals, entries: [] }]),
  );
  for (const entry of items) members.get(entry.userId)?.entries.push(entry);
  return [...members.values()];
}
