import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import type { UpdateResponse } from "../../api/generated";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { IconContainer } from "../../components/IconContainer";
import { Text } from "../../components/Text";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatRecentTime } from "../../utils/instants";
import { CATEGORIES } from "./categories";
import { listPhotoSources } from "./photoSources";
import { PhotoThumbnail } from "./PhotoThumbnail";

const PHOTO_SIZE = 64;

type Props = { update: UpdateResponse };

export function LatestUpdateCard({ update }: Props) {
  const navigation = useNavigation();
  const time = formatRecentTime(update.createdAt, useCurrentTime(), update.siteTimezone);
  const [photo] = listPhotoSources(update);

  return (
    <Card
      variant="list"
      onPress={() => navigation.navigate("UpdateDetail", { updateId: update.id })}
      style={styles.card}
    >
      {photo ? (
        <PhotoThumbnail source={photo} style={styles.photo} />
      ) : (
        <IconContainer icon={CATEGORIES[update.category].icon} size={56} />
      )}
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {update.text}
        </Text>
        <Text variant="footnote" color="textSecondary" numberOfLines={2}>
          {`${update.author.displayName} · ${time}`}
        </Text>
      </View>
      <Icon name="ArrowRight2" size={16} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: 12, paddingLeft: 12 },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE },
  text: { flex: 1, gap: 2 },
});
