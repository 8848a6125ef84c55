import type { BottomSheetBackdropProps } from "@gorhom/bottom-sheet";
import { Pressable } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { createStylesHook } from "../theme/createStylesHook";

const SCRIM_OPACITY = 0.45;

type Props = BottomSheetBackdropProps & { onPress: () => void };

/** Unlike the library's backdrop, it reports a press and leaves closing to the sheet's owner. */
export function SheetScrim({ animatedIndex, style, onPress }: Props) {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, SCRIM_OPACITY], "clamp"),
  }));
  return (
    <Animated.View aria-hidden style={[style, animatedStyle]}>
      <Pressable tabIndex={-1} onPress={onPress} style={styles.scrim} />
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
