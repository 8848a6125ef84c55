import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ThemeProvider } from "../theme/ThemeProvider";

/** Makes a screen dark in both colour schemes, with a light status bar while it is on top. */
export function DarkScreenTheme({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider colorScheme="dark">
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeProvider>
  );
}
