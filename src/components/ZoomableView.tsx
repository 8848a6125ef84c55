import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { INITIAL_ZOOM, panZoom, scaleZoom, type Zoom } from "../domain/zoom";
import { MOTION } from "../theme/motion";

const DOUBLE_TAP_SCALE = 2.5;

type Props = {
  /** A surrounding pager must stop scrolling while the content is zoomed. */
  onZoomChange?: (isZoomed: boolean) => void;
  /** Fills the view, such as an image with `StyleSheet.absoluteFill`. */
  children: ReactNode;
};

/** Fills its parent. Zooms by pinch or double tap, and pans while zoomed. */
export function ZoomableView({ onZoomChange, children }: Props) {
  const [isZoomed, setIsZoomed] = useState(false);
  const [size, setSize] = useState({ width: 0, height: 0 });
  // Reanimated animates an object in place, so it gets copies.
  const zoom = useSharedValue({ ...INITIAL_ZOOM });
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function reportZoom({ scale }: Zoom): void {
    setIsZoomed(scale > 1);
    onZoomChange?.(scale > 1);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, size));
    })
    .onEnd(() => scheduleOnRN(reportZoom, zoom.get()));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, size));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(40)
    .onStart(({ x, y }) => {
      const targetZoom = isZoomed
        ? INITIAL_ZOOM
        : scaleZoom(INITIAL_ZOOM, DOUBLE_TAP_SCALE, { x, y }, size);
      zoom.set(withTiming({ ...targetZoom }, MOTION.slide));
      scheduleOnRN(reportZoom, targetZoom);
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.viewport} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
});
