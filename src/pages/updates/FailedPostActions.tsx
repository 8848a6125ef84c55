import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { ConfirmationSheet } from "../../components/ConfirmationSheet";
import { IconButton } from "../../components/IconButton";
import { Text } from "../../components/Text";
import { useAppDispatch } from "../../redux/store";
import type { StoredPost } from "../../services/postQueue/postStorage";
import { removePost, retryPost } from "../../services/postQueue/postThunks";
import { SPACING } from "../../theme/layout";

type Props = { post: StoredPost };

export function FailedPostActions({ post }: Props) {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <View style={styles.actions}>
        <Button
          label="Failed – tap to retry"
          variant="destructive"
          icon="Refresh"
          isCompact
          onPress={() => void dispatch(retryPost(post.id))}
          style={styles.retryButton}
        />
        <IconButton
          icon="Trash"
          label="Discard update"
          variant="muted"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <Text variant="footnote" color="textSecondary">
        {post.failureMessage}
      </Text>
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Discard this update?"
        message="Its text and photos will be deleted from this phone."
        confirmLabel="Discard"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={() => void dispatch(removePost(post))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center", gap: SPACING.listGap },
  retryButton: { flex: 1 },
});
