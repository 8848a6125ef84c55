import { useNavigation } from "@react-navigation/native";
import { Banner } from "../../components/Banner";
import { useUnsentPosts } from "../../services/postQueue/useUnsentPosts";
import { formatCount } from "../../utils/text";

export function UnsentUpdatesBanner() {
  const navigation = useNavigation();
  const posts = useUnsentPosts();
  if (posts.length === 0) return null;

  return (
    <Banner
      tone={posts.some((post) => post.syncState === "failed") ? "critical" : "info"}
      message={formatCount(posts.length, "unsent update")}
      action={{ label: "Review", onPress: () => navigation.navigate("UnsentUpdates") }}
    />
  );
}
