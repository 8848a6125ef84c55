import type { SiteResponse } from "../../api/generated";
import { IconContainer } from "../../components/IconContainer";
import { ListRow } from "../../components/ListRow";
import { Tag } from "../../components/Tag";
import { formatOpenAlertCount, SITE_STATUSES } from "../../domain/statusLabels";

type Props = { site: SiteResponse; onPress: () => void };

export function SiteRow({ site: { name, status, openAlertCount }, onPress }: Props) {
  const { label, tone } = SITE_STATUSES[status];
  const alertText = formatOpenAlertCount(openAlertCount);
  return (
    <ListRow
      aria-label={`${name}, ${label}, ${alertText}`}
      title={name}
      subtitle={alertText}
      leading={<IconContainer icon="Buildings2" tone={tone} />}
      trailing={<Tag label={label} tone={tone} />}
      onPress={onPress}
    />
  );
}
