import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Icon } from "../../components/Icon";
import { createStylesHook } from "../../theme/createStylesHook";
import { RADII } from "../../theme/layout";
import { Photo } from "./Photo";
import type { PhotoSource } from "./photoSources";

type Props = { source: PhotoSource; style: StyleProp<ViewStyle>; children?: ReactNode };

/** Shows an icon until the photo has loaded and covers it. */
export function PhotoThumbnail({ source, style, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Icon name="Gallery" size={24} color="borderStrong" />
      <Photo source={source} contentFit="cover" isThumbnail />
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.icon,
    backgroundColor: colors.surfaceMuted,
  },
}));
