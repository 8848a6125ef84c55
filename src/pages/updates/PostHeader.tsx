import { StyleSheet, View } from "react-native";
import type { UpdateResponse } from "../../api/generated";
import { Row } from "../../components/Row";
import { Tag } from "../../components/Tag";
import { Text } from "../../components/Text";
import { UserAvatar } from "../../components/UserAvatar";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useCurrentUser } from "../../services/CurrentUserProvider";
import type { StoredPost } from "../../services/postQueue/postStorage";
import { formatRecentTime } from "../../utils/instants";
import { CATEGORIES } from "./categories";

type Props = { post: UpdateResponse | StoredPost };

export function PostHeader({ post }: Props) {
  const user = useCurrentUser();
  const time = formatRecentTime(post.createdAt, useCurrentTime(), post.siteTimezone);
  const author = post.syncState === "sent" ? post.author : user;

  return (
    <View style={styles.header}>
      <UserAvatar user={author} />
      <Row gap={4} style={styles.body}>
        <View style={styles.text}>
          <Text variant="headline" numberOfLines={2}>
            {author.displayName}
          </Text>
          <Text variant="footnote" color="textSecondary">
            {`${CATEGORIES[post.category].label} · ${time}`}
          </Text>
        </View>
        {post.syncState === "pending" && <Tag label="Pending" tone="neutral" icon="Clock" />}
        {post.syncState === "sent" && author.id === user.id && <Tag label="Sent" tone="success" />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  body: { flex: 1, alignItems: "center" },
  text: { flexGrow: 1, flexBasis: 110, gap: 1 },
});
