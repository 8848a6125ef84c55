import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Row";
import { SpringPressable } from "../../components/SpringPressable";
import { createStylesHook } from "../../theme/createStylesHook";
import { MIN_TOUCH_TARGET, RADII } from "../../theme/layout";
import type { PhotoSource } from "./photoSources";
import { PhotoThumbnail } from "./PhotoThumbnail";

const CELL_PADDING = 4;

type Props = { photos: PhotoSource[]; onRemove: (index: number) => void };

export function DraftPhotoGrid({ photos, onRemove }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Row gap={0} style={styles.grid}>
      {photos.map((source, index) => (
        <View key={index} style={styles.cell}>
          <SpringPressable
            aria-label={`View photo ${index + 1}`}
            onPress={() => navigation.navigate("PhotoViewer", { photos, initialIndex: index })}
          >
            <PhotoThumbnail source={source} style={styles.photo} />
          </SpringPressable>
          <SpringPressable
            aria-label={`Remove photo ${index + 1}`}
            haptic="impact"
            onPress={() => onRemove(index)}
            style={styles.removeButton}
          >
            <View style={styles.removeIcon}>
              <Icon name="Close" size={18} color="onFill" />
            </View>
          </SpringPressable>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { margin: -CELL_PADDING },
  cell: { width: "33.33%", padding: CELL_PADDING },
  photo: { aspectRatio: 1 },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: "flex-end",
    padding: 9,
  },
  removeIcon: { padding: 4, borderRadius: RADII.pill, backgroundColor: colors.scrim },
}));
