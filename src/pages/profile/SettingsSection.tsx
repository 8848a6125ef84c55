import { useNavigation } from "@react-navigation/native";
import { IconContainer } from "../../components/IconContainer";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { SectionTitle } from "../../components/SectionTitle";
import { Text } from "../../components/Text";
import { useAppSelector } from "../../redux/store";
import { APPEARANCE_OPTIONS } from "./appearanceOptions";
import { LocationSharingRow } from "./LocationSharingRow";
import { SignOutRow } from "./SignOutRow";

export function SettingsSection() {
  const navigation = useNavigation();
  const appearance = useAppSelector((state) => state.preferences.appearance);
  return (
    <>
      <SectionTitle title="Settings" />
      <ListGroup>
        <LocationSharingRow />
        <ListRow
          leading={<IconContainer icon="Moon" />}
          title="Appearance"
          trailing={
            <Text variant="footnote" color="textSecondary">
              {APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label}
            </Text>
          }
          hasChevron
          onPress={() => navigation.navigate("Appearance")}
        />
        <SignOutRow />
      </ListGroup>
    </>
  );
}
