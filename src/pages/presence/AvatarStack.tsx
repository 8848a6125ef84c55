import { useWindowDimensions, View } from "react-native";
import type { UserSummary } from "../../api/generated";
import { Text } from "../../components/Text";
import { UserAvatar } from "../../components/UserAvatar";
import { createStylesHook } from "../../theme/createStylesHook";
import { RADII } from "../../theme/layout";

const NARROW_WINDOW_WIDTH = 350;
const AVATAR_SIZE = 36;
const OUTLINE_WIDTH = 2;

type Props = { users: UserSummary[] };

/** Decorative: the adjacent chart states the count. */
export function AvatarStack({ users }: Props) {
  const styles = useStyles();
  const maxAvatarCount = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 2 : 3;
  const overflowCount = users.length - maxAvatarCount;
  return (
    <View aria-hidden style={styles.stack}>
      {users.slice(0, maxAvatarCount).map((user) => (
        <View key={user.id} style={styles.outline}>
          <UserAvatar user={user} size={AVATAR_SIZE} />
        </View>
      ))}
      {overflowCount > 0 && (
        <View style={styles.outline}>
          <View style={styles.overflow}>
            <Text variant="footnote" weight="700" color="neutral" allowFontScaling={false}>
              +{overflowCount}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  stack: { flexDirection: "row", marginLeft: -OUTLINE_WIDTH, marginTop: 2 },
  outline: {
    marginRight: -8,
    padding: OUTLINE_WIDTH,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  overflow: {
    minWidth: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.neutralSurface,
  },
}));
