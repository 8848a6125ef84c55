import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { CardSkeleton } from "../../components/CardSkeleton";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { selectIsRestored } from "../../redux/postQueueSlice";
import { useAppSelector } from "../../redux/store";
import { useCurrentUser } from "../../services/CurrentUserProvider";
import { NewUpdateForm } from "./NewUpdateForm";
import type { DraftSite } from "./useDraftForm";

export function NewUpdateScreen({ route }: StaticScreenProps<DraftSite>) {
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const isRestored = useAppSelector((state) => selectIsRestored(state, userId));
  const header = (
    <ScreenHeader title="New update" subtitle={route.params.siteName} onClose={navigation.goBack} />
  );

  if (isRestored) {
    return <NewUpdateForm key={route.params.siteId} header={header} site={route.params} />;
  }
  return (
    <Screen header={header}>
      <ScreenScrollView>
        <CardSkeleton bodyHeight={160} />
      </ScreenScrollView>
    </Screen>
  );
}
