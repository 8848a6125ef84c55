import { StyleSheet } from "react-native";
import { THEMES, useTheme, type Theme } from "./ThemeProvider";

/** Builds one style sheet per colour scheme and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
