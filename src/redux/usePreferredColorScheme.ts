import { useColorScheme } from "react-native";
import type { ColorScheme } from "../theme/ThemeProvider";
import { useAppSelector } from "./store";

export function usePreferredColorScheme(): ColorScheme {
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  return appearance === "system" ? systemColorScheme : appearance;
}
