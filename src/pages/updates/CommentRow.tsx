import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { CommentResponse } from "../../api/generated";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { UserAvatar } from "../../components/UserAvatar";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { SPACING } from "../../theme/layout";
import { formatRecentTime } from "../../utils/instants";

type Props = { comment: CommentResponse; timeZone: string };

export const CommentRow = memo(function CommentRow({ comment, timeZone }: Props) {
  const now = useCurrentTime();
  return (
    <View accessible style={styles.row}>
      <UserAvatar user={comment.author} />
      <View style={styles.body}>
        <Row gap={0} style={styles.heading}>
          <Text variant="label" weight="700" style={styles.author}>
            {comment.author.displayName}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {formatRecentTime(comment.createdAt, now, timeZone)}
          </Text>
        </Row>
        <Text selectable>{comment.text}</Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 12, padding: SPACING.rowPadding },
  body: { flex: 1, gap: 2 },
  heading: { alignItems: "center", justifyContent: "space-between" },
  author: { flexShrink: 1, paddingRight: 8 },
});
