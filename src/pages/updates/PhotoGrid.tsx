import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Row } from "../../components/Row";
import { SpringPressable } from "../../components/SpringPressable";
import { Text } from "../../components/Text";
import { createStylesHook } from "../../theme/createStylesHook";
import { RADII } from "../../theme/layout";
import type { PhotoSource } from "./photoSources";
import { PhotoThumbnail } from "./PhotoThumbnail";

const COLLAPSED_PHOTO_COUNT = 2;

type Props = { photos: PhotoSource[]; isExpanded?: boolean };

/** Two columns of photos, each of which opens the viewer. */
export function PhotoGrid({ photos, isExpanded }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  if (photos.length === 0) return null;

  const visiblePhotos = isExpanded ? photos : photos.slice(0, COLLAPSED_PHOTO_COUNT);
  const hiddenCount = photos.length - visiblePhotos.length;
  return (
    <Row gap={6}>
      {visiblePhotos.map((source, index) => {
        const isLast = index === visiblePhotos.length - 1;
        const isAloneInRow = isLast && index % 2 === 0;
        return (
          <SpringPressable
            key={index}
            aria-label={`View photo ${index + 1} of ${photos.length}`}
            scale="card"
            onPress={() => navigation.navigate("PhotoViewer", { photos, initialIndex: index })}
            style={styles.cell}
          >
            <PhotoThumbnail source={source} style={isAloneInRow ? styles.widePhoto : styles.photo}>
              {isLast && hiddenCount > 0 && (
                <View style={styles.hiddenCount}>
                  <Text variant="label" weight="700" color="onFill">{`+${hiddenCount}`}</Text>
                </View>
              )}
            </PhotoThumbnail>
          </SpringPressable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cell: { flexGrow: 1, flexBasis: "40%" },
  photo: { aspectRatio: 1.55 },
  widePhoto: { aspectRatio: 2.2 },
  hiddenCount: {
    position: "absolute",
    right: 8,
    bottom: 8,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.scrim,
  },
}));
