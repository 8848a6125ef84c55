import { useRef, useState } from "react";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

/** Holds the key of the charted item. Selecting one scrolls the chart into view. */
export function useChartSelection<Key>(initialKey?: Key) {
  const [selectedKey, setSelectedKey] = useState(initialKey);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isMotionReduced = useReducedMotion();

  function selectKey(key: Key): void {
    setSelectedKey(key);
    scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  return { selectedKey, selectKey, scrollViewRef };
}
