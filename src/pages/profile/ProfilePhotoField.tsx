import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import type { Profile } from "../../api/generated";
import { Avatar } from "../../components/Avatar";
import { PhotoSourceButtons } from "../../components/PhotoSourceButtons";
import { TextLink } from "../../components/TextLink";
import { UserAvatar } from "../../components/UserAvatar";
import type { ProfileEdits } from "../../services/profileService";

const AVATAR_SIZE = 104;

type Props = {
  user: Profile;
  value: ProfileEdits["photo"];
  onChange: (photo: ProfileEdits["photo"]) => void;
};

export function ProfilePhotoField({ user, value: photo, onChange }: Props) {
  const isUnchanged = photo === undefined;
  const hasPhoto = Boolean(isUnchanged ? user.photoUrl : photo);
  return (
    <>
      <View style={styles.preview}>
        {isUnchanged ? (
          <UserAvatar user={user} size={AVATAR_SIZE} />
        ) : (
          <Avatar name={user.displayName} size={AVATAR_SIZE}>
            {photo && <Image source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />}
          </Avatar>
        )}
        {hasPhoto && (
          <TextLink label="Remove photo" color="critical" onPress={() => onChange(null)} />
        )}
      </View>
      <PhotoSourceButtons
        maxCount={1}
        onPick={([pickedPhoto]) => pickedPhoto && onChange(pickedPhoto)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: "center", gap: 14, paddingVertical: 6 },
});
