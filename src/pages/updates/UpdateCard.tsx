import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import type { UpdateResponse } from "../../api/generated";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { SpringPressable } from "../../components/SpringPressable";
import { Text } from "../../components/Text";
import { MIN_TOUCH_TARGET, SPACING } from "../../theme/layout";
import { formatCount } from "../../utils/text";
import { PhotoGrid } from "./PhotoGrid";
import { listPhotoSources } from "./photoSources";
import { PostHeader } from "./PostHeader";

const MAX_LINE_COUNT = 6;

type Props = { update: UpdateResponse };

export const UpdateCard = memo(function UpdateCard({ update }: Props) {
  const navigation = useNavigation();
  const openUpdate = () => navigation.navigate("UpdateDetail", { updateId: update.id });

  // A screen reader cannot reach controls inside another control, so the card itself is not one.
  return (
    <Card style={styles.card}>
      <SpringPressable scale="row" onPress={openUpdate} style={styles.summary}>
        <PostHeader post={update} />
        <Text numberOfLines={MAX_LINE_COUNT}>{update.text}</Text>
      </SpringPressable>
      <PhotoGrid photos={listPhotoSources(update)} />
      <SpringPressable scale="row" onPress={openUpdate} style={styles.comments}>
        <Icon name="MessageText" color="textSecondary" />
        <Text variant="label" color="textSecondary" style={styles.commentCount}>
          {update.commentCount > 0 ? formatCount(update.commentCount, "comment") : "Add a comment"}
        </Text>
        <Icon name="ArrowRight2" size={16} color="textSecondary" />
      </SpringPressable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.listGap, paddingBottom: 2 },
  summary: { gap: SPACING.listGap },
  comments: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginTop: -SPACING.listGap,
  },
  commentCount: { flex: 1 },
});
