import { DARK_COLORS } from "./colors";

/** `boxShadow` values. Dark mode adds an inset outline, which does not affect layout. */
export type Shadows = { card?: string; floating: string; tabBar: string };

const DARK_FLOATING_OUTLINE = "inset 0 0 0 1px rgba(255, 255, 255, 0.14)";

export const LIGHT_SHADOWS: Shadows = {
  floating: "0 5px 16px rgba(28, 25, 23, 0.14)",
  tabBar: "0 10px 24px rgba(28, 25, 23, 0.22)",
};

export const DARK_SHADOWS: Shadows = {
  card: `inset 0 0 0 1px ${DARK_COLORS.cardOutline}`,
  floating: `0 5px 16px rgba(0, 0, 0, 0.14), ${DARK_FLOATING_OUTLINE}`,
  tabBar: `0 10px 24px rgba(0, 0, 0, 0.22), ${DARK_FLOATING_OUTLINE}`,
};
