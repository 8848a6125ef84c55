import { View } from "react-native";
import { SpringPressable } from "../../components/SpringPressable";
import { UserAvatar } from "../../components/UserAvatar";
import { useCurrentUser } from "../../services/CurrentUserProvider";
import { createStylesHook } from "../../theme/createStylesHook";
import { RADII, TAB_BAR } from "../../theme/layout";

type Props = { isSelected: boolean; onPress: () => void };

export function ProfileTabButton({ isSelected, onPress }: Props) {
  const styles = useStyles();
  const user = useCurrentUser();
  return (
    <SpringPressable
      role="tab"
      aria-label="Profile"
      aria-selected={isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.button}
    >
      <View style={isSelected && styles.ring}>
        <UserAvatar user={user} size={TAB_BAR.avatarSize} />
      </View>
    </SpringPressable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: TAB_BAR.height,
    height: TAB_BAR.height,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: { padding: 3, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
