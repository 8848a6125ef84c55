import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { FlatList } from "react-native-gesture-handler";
import { SafeAreaView } from "react-native-safe-area-context";
import { DarkScreenTheme } from "../../components/DarkScreenTheme";
import { IconButton } from "../../components/IconButton";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ZoomableView } from "../../components/ZoomableView";
import { DARK_COLORS } from "../../theme/colors";
import { SPACING } from "../../theme/layout";
import { Photo } from "./Photo";
import type { PhotoSource } from "./photoSources";

type Props = StaticScreenProps<{ photos: PhotoSource[]; initialIndex: number }>;

export function PhotoViewerScreen({ route }: Props) {
  const { photos, initialIndex } = route.params;
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const pagerRef = useRef<FlatList<PhotoSource>>(null);
  const [height, setHeight] = useState(0);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomedByIndex, setIsZoomedByIndex] = useState<Record<number, boolean>>({});

  function showPhoto(index: number): void {
    setCurrentIndex(index);
    pagerRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <DarkScreenTheme>
      <SafeAreaView style={styles.screen}>
        <ScreenHeader
          title={`Photo ${currentIndex + 1} of ${photos.length}`}
          subtitle="Pinch or double-tap to zoom"
          onClose={navigation.goBack}
        />
        <FlatList
          ref={pagerRef}
          data={photos}
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomedByIndex[currentIndex]}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialIndex}
          getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
          onScroll={(event) =>
            setCurrentIndex(Math.round(event.nativeEvent.contentOffset.x / width))
          }
          renderItem={({ item: source, index }) => (
            <View accessible role="img" aria-label={`Photo ${index + 1}`} style={{ width, height }}>
              <ZoomableView
                onZoomChange={(isZoomed) =>
                  setIsZoomedByIndex((previous) => ({ ...previous, [index]: isZoomed }))
                }
              >
                {/* The cached thumbnail shows while the full size loads, and offline. */}
                <Photo source={source} contentFit="contain" isThumbnail />
                <Photo source={source} contentFit="contain" />
              </ZoomableView>
            </View>
          )}
        />
        {photos.length > 1 && (
          <View style={styles.controls}>
            <IconButton
              icon="ArrowLeft2"
              label="Previous photo"
              size={56}
              isDisabled={currentIndex === 0}
              onPress={() => showPhoto(currentIndex - 1)}
            />
            <IconButton
              icon="ArrowRight2"
              label="Next photo"
              size={56}
              isDisabled={currentIndex === photos.length - 1}
              onPress={() => showPhoto(currentIndex + 1)}
            />
          </View>
        )}
      </SafeAreaView>
    </DarkScreenTheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  controls: { flexDirection: "row", justifyContent: "space-between", padding: SPACING.gutter },
});
