import { memo } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../../components/Card";
import { Text } from "../../components/Text";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { StoredPost } from "../../services/postQueue/postStorage";
import { SPACING } from "../../theme/layout";
import { FailedPostActions } from "./FailedPostActions";
import { PhotoGrid } from "./PhotoGrid";
import { listPhotoSources } from "./photoSources";
import { PostHeader } from "./PostHeader";

type Props = { post: StoredPost };

export const UnsentPostCard = memo(function UnsentPostCard({ post }: Props) {
  const isOnline = useIsOnline();
  return (
    <Card style={styles.card}>
      <PostHeader post={post} />
      <Text selectable>{post.text}</Text>
      <PhotoGrid photos={listPhotoSources(post)} />
      {post.syncState === "failed" ? (
        // Without the key, a recycled row would keep another post's confirmation open.
        <FailedPostActions key={post.id} post={post} />
      ) : (
        <Text variant="footnote" color="textSecondary">
          {isOnline ? formatProgress(post) : "Saved. Sends when the connection returns."}
        </Text>
      )}
    </Card>
  );
});

function formatProgress({ photos, failedAttemptCount }: StoredPost): string {
  const status = failedAttemptCount > 0 ? "Trying again…" : "Sending…";
  const photoIndex = photos.findIndex((photo) => !photo.uploadedPath);
  return photoIndex < 0 ? status : `${status} Photo ${photoIndex + 1} of ${photos.length}`;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.listGap },
});
