import { StyleSheet } from "react-native";
import type { UserSummary } from "../api/generated";
import { Avatar } from "./Avatar";
import { MediaImage } from "./MediaImage";

type Props = { user: Pick<UserSummary, "displayName" | "photoUrl">; size?: number };

export function UserAvatar({ user: { displayName, photoUrl }, size }: Props) {
  return (
    <Avatar name={displayName} size={size}>
      {photoUrl && <MediaImage url={photoUrl} isThumbnail style={StyleSheet.absoluteFill} />}
    </Avatar>
  );
}
