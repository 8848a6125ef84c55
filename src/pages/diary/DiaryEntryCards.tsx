import { StyleSheet } from "react-native";
import type { DiaryEntryResponse } from "../../api/generated";
import { Card } from "../../components/Card";
import { IconContainer } from "../../components/IconContainer";
import type { IconName } from "../../components/icons";
import { MetricCard } from "../../components/MetricCard";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { SPACING } from "../../theme/layout";
import type { Tone } from "../../theme/tones";
import { formatCount } from "../../utils/text";

const MAX_SHORT_WEATHER_LENGTH = 20;

type Props = { entry: DiaryEntryResponse };

export function DiaryEntryCards({ entry }: Props) {
  return (
    <>
      <Row gap={SPACING.tileGap}>
        <MetricCard
          isCompact
          icon="CloudSunny"
          tone="info"
          label="Weather"
          value={entry.weather || "Not recorded"}
          valueVariant={entry.weather.length > MAX_SHORT_WEATHER_LENGTH ? "label" : "title3"}
        />
        <MetricCard
          isCompact
          icon="Profile2User"
          label="Headcount"
          value={formatCount(entry.headcount, "person", "people")}
          valueVariant="title3"
        />
      </Row>
      <TextCard
        icon="ClipboardTick"
        tone="success"
        title="Work done"
        text={entry.workDone || "No work recorded."}
      />
      <TextCard
        icon="Flag"
        tone={entry.incidents ? "warning" : "neutral"}
        title="Incidents"
        text={entry.incidents || "No incidents recorded."}
      />
    </>
  );
}

type TextCardProps = { icon: IconName; tone: Tone; title: string; text: string };

function TextCard({ icon, tone, title, text }: TextCardProps) {
  return (
    <Card>
      <Row gap={12} style={styles.header}>
        <IconContainer icon={icon} tone={tone} />
        <Text role="heading" variant="headline">
          {title}
        </Text>
      </Row>
      <Text selectable>{text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center" },
});
