import { signOut } from "../../auth/sessionThunks";
import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { useAppDispatch } from "../../redux/store";
import { useCurrentUser } from "../../services/CurrentUserProvider";

export function ProfileScreen() {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  return (
    <Screen hasTabBar header={<ScreenHeader title="Profile" subtitle={user.displayName} />}>
      <ScreenScrollView>
        <Button label="Sign out" variant="destructive" onPress={() => dispatch(signOut())} />
      </ScreenScrollView>
    </Screen>
  );
}
