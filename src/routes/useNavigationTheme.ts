import { DarkTheme, DefaultTheme, type Theme } from "@react-navigation/native";
import { useMemo } from "react";
import { useTheme } from "../theme/ThemeProvider";

/** Gives the area behind screen transitions the app's background colour. */
export function useNavigationTheme(): Theme {
  const { colorScheme, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = colorScheme === "dark" ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colorScheme, colors]);
}
