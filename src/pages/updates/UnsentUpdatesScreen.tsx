import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { SectionTitle } from "../../components/SectionTitle";
import { StateMessage } from "../../components/StateMessage";
import { useUnsentPosts } from "../../services/postQueue/useUnsentPosts";
import { UnsentPostCard } from "./UnsentPostCard";

/** Lists the queue across sites, including those whose feed the user can no longer open. */
export function UnsentUpdatesScreen() {
  const navigation = useNavigation();
  const posts = useUnsentPosts();

  return (
    <Screen
      header={
        <ScreenHeader
          title="Unsent updates"
          subtitle="Saved on this phone"
          onBack={navigation.goBack}
        />
      }
    >
      <ScreenScrollView>
        {posts.map((post, index) => (
          <Fragment key={post.id}>
            {post.siteId !== posts[index - 1]?.siteId && <SectionTitle title={post.siteName} />}
            <UnsentPostCard post={post} />
          </Fragment>
        ))}
        {posts.length === 0 && (
          <StateMessage
            icon="TickCircle"
            tone="success"
            title="Nothing left to send"
            message="Updates that you post without a signal wait here."
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
