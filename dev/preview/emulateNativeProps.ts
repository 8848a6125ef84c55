import type { ReactNode } from "react";
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  View,
  type TextProps,
  type ViewProps,
} from "react-native";

type ForwardRefComponent<Props> = { render: (props: Props, ref: unknown) => ReactNode };

/** Passes the props of every instance of a react-native-web `component` through `transform`. */
function transformProps<Props>(component: unknown, transform: (props: Props) => Props): void {
  const target = component as ForwardRefComponent<Props>;
  const { render } = target;
  target.render = (props, ref) => render(transform(props), ref);
}

/** Scales text linearly, as iOS does. In react-native-web, `fontScale` is always 1. */
export function emulateFontScale(fontScale: number): void {
  function scaleText(props: TextProps): TextProps {
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style);
    if (!fontSize || props.allowFontScaling === false) return props;
    const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
    const style = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
    return { ...props, style: [props.style, style] };
  }
  transformProps(Text, scaleText);
  transformProps(TextInput, scaleText);

  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
}

/** Writes `hitSlop`, which react-native-web ignores, to an attribute that preview.css applies. */
export function emulateHitSlop(): void {
  transformProps<ViewProps>(View, (props) =>
    props.hitSlop ? { ...props, dataSet: { hitSlop: props.hitSlop } } : props,
  );
}
