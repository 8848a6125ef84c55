import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { IconContainer } from "../../components/IconContainer";
import { ListGroup } from "../../components/ListGroup";
import { OptionRow } from "../../components/OptionRow";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { reportFailure } from "../../feedback/actionFeedback";
import { updatePreferences } from "../../redux/preferencesThunks";
import { useAppDispatch, useAppSelector } from "../../redux/store";
import { APPEARANCE_OPTIONS } from "./appearanceOptions";
import { AppearancePreview } from "./AppearancePreview";

export function AppearanceScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector((state) => state.preferences.appearance);
  return (
    <Screen
      header={
        <ScreenHeader title="Appearance" subtitle="For this phone" onBack={navigation.goBack} />
      }
    >
      <ScreenScrollView>
        <AppearancePreview
          colorSchemes={appearance === "system" ? ["light", "dark"] : [appearance]}
        />
        <View role="radiogroup" aria-label="Appearance">
          <ListGroup>
            {APPEARANCE_OPTIONS.map(({ value, icon, ...text }) => (
              <OptionRow
                key={value}
                {...text}
                leading={<IconContainer icon={icon} />}
                isSelected={value === appearance}
                onPress={() =>
                  dispatch(updatePreferences({ appearance: value })).catch(reportFailure)
                }
              />
            ))}
          </ListGroup>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
