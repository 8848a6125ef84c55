import { createContext, use, type ReactNode } from "react";
import { DARK_COLORS, LIGHT_COLORS, type Colors } from "./colors";
import { DARK_SHADOWS, LIGHT_SHADOWS, type Shadows } from "./shadows";

export type ColorScheme = "light" | "dark";
export type Theme = { colorScheme: ColorScheme; colors: Colors; shadows: Shadows };

export const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: "light", colors: LIGHT_COLORS, shadows: LIGHT_SHADOWS },
  dark: { colorScheme: "dark", colors: DARK_COLORS, shadows: DARK_SHADOWS },
};

const ThemeContext = createContext(THEMES.light);

type Props = { colorScheme: ColorScheme; children: ReactNode };

export function ThemeProvider({ colorScheme, children }: Props) {
  return <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
