import type { StatisticsPeriod } from "../../api/generated";
import { Text } from "../../components/Text";
import { useStatisticsQuery } from "../../services/statisticsService";
import { HEADER_MAX_FONT_SCALE } from "../../theme/layout";
import { formatDateRange } from "./formatting";

type Props = { siteId: string; period: StatisticsPeriod };

/** Shows the dates of the loaded figures, which end before today if they come from the cache. */
export function StatisticsSubtitle({ siteId, period }: Props) {
  const statistics = useStatisticsQuery(siteId, period).data;
  return (
    <Text variant="footnote" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE} color="textSecondary">
      Statistics{statistics && ` · ${formatDateRange(statistics.firstDate, statistics.lastDate)}`}
    </Text>
  );
}
