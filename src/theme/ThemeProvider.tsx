import { createContext, use, type ReactNode } from "react";
import { DARK_COLORS, LIGHT_COLORS, type Colors } from "./colors";

export type ColorScheme = "light" | "dark";
export type Theme = { colorScheme: ColorScheme; colors: Colors };

export const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: "light", colors: LIGHT_COLORS },
  dark: { colorScheme: "dark", colors: DARK_COLORS },
};

const ThemeContext = createContext(THEMES.light);

type Props = { colorScheme: ColorScheme; children: ReactNode };

export function ThemeProvider({ colorScheme, children }: Props) {
  return <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
