import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "../theme/layout";
import { useTheme } from "../theme/ThemeProvider";
import { TONES, type Tone } from "../theme/tones";
import { TYPOGRAPHY } from "../theme/typography";
import { Text } from "./Text";

const AVATAR_TONES = ["accent", "success", "info"] as const;

type Props = {
  name: string;
  size?: number;
  /** Covers the initials and is clipped to the circle, such as a photo. */
  children?: ReactNode;
};

/** Decorative: the adjacent text or the enclosing control names the person. */
export function Avatar({ name, size = 40, children }: Props) {
  const { colors } = useTheme();
  const { text, tint } = TONES[getAvatarTone(name)];
  const fontSize = Math.max(Math.round(size * 0.35), TYPOGRAPHY.caption.fontSize);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[tint] }]}
    >
      <Text
        weight="700"
        color={text}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {getInitials(name)}
      </Text>
      {children ? <View style={StyleSheet.absoluteFill}>{children}</View> : null}
    </View>
  );
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  // Destructuring reads a whole code point, where indexing would split a surrogate pair.
  const [firstInitial, ...otherInitials] = words.map(([initial]) => initial);
  return [firstInitial, otherInitials.at(-1)].join("").toUpperCase();
}

function getAvatarTone(name: string): Tone {
  return AVATAR_TONES[(name.charCodeAt(0) + name.length) % AVATAR_TONES.length] ?? "accent";
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.pill,
  },
});
