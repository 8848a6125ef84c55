import { useNavigation } from "@react-navigation/native";
import { useWindowDimensions, View } from "react-native";
import type { Profile } from "../../api/generated";
import { IconButton } from "../../components/IconButton";
import { ScreenHeader } from "../../components/ScreenHeader";
import { Text } from "../../components/Text";
import { UserAvatar } from "../../components/UserAvatar";
import { createStylesHook } from "../../theme/createStylesHook";
import { RADII, SPACING } from "../../theme/layout";

/** At font scale 1, the narrowest window in which the title fits beside the avatar. */
const MIN_SINGLE_ROW_WIDTH = 320;

type Props = { user: Profile };

export function ProfileHeader({ user }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width >= MIN_SINGLE_ROW_WIDTH * fontScale;
  return (
    <>
      <ScreenHeader
        title="Profile"
        actions={
          <IconButton
            icon="Edit2"
            label="Edit profile"
            onPress={() => navigation.navigate("EditProfile")}
          />
        }
      />
      <View style={[styles.avatarRing, isSingleRow && styles.besideTitle]}>
        <UserAvatar user={user} size={88} />
      </View>
      <View style={styles.identity}>
        <Text variant="title2" align="center">
          {user.displayName}
        </Text>
        <Text variant="footnote" color="textSecondary" align="center">
          {user.email}
        </Text>
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  avatarRing: {
    alignSelf: "center",
    padding: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  besideTitle: { marginTop: -63 },
  identity: {
    gap: 2,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 8,
    paddingBottom: SPACING.cardGap,
  },
}));
