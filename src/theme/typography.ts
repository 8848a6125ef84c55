import type { TextStyle } from "react-native";

export const TYPOGRAPHY = {
  display: { fontSize: 36, lineHeight: 40, fontWeight: "800", letterSpacing: -1.2 },
  title1: { fontSize: 26, lineHeight: 31, fontWeight: "700", letterSpacing: -0.6 },
  title2: { fontSize: 22, lineHeight: 27, fontWeight: "700", letterSpacing: -0.6 },
  metric: { fontSize: 22, lineHeight: 26, fontWeight: "800", letterSpacing: -0.6 },
  title3: { fontSize: 18, lineHeight: 23, fontWeight: "700" },
  headline: { fontSize: 16, lineHeight: 21, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 21, fontWeight: "500" },
  label: { fontSize: 14, lineHeight: 19, fontWeight: "600" },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: "500" },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
