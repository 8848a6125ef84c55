import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { restoreSession } from "./src/auth/sessionThunks";
import { useRevocationSender } from "./src/auth/useRevocationSender";
import { ToastHost } from "./src/components/ToastHost";
import type { AppDependencies } from "./src/domain/dependencies/AppDependencies";
import { DependenciesContext, useDependencies } from "./src/hooks/useDependencies";
import { useDeviceStateSync } from "./src/hooks/useDeviceStateSync";
import { CrashScreen } from "./src/pages/crash/CrashScreen";
import { restorePreferences } from "./src/redux/preferencesThunks";
import { createAppStore, useAppDispatch } from "./src/redux/store";
import { usePreferredColorScheme } from "./src/redux/usePreferredColorScheme";
import { RootNavigator } from "./src/routes/RootNavigator";
import { usePendingDestination } from "./src/routes/usePendingDestination";
import { ThemeProvider } from "./src/theme/ThemeProvider";

void preventAutoHideAsync();

type Props = { dependencies: AppDependencies };

export function App({ dependencies }: Props) {
  const [store] = useState(() => createAppStore(dependencies));
  return (
    <DependenciesContext value={dependencies}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppContent />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </DependenciesContext>
  );
}

function AppContent() {
  const dispatch = useAppDispatch();
  const colorScheme = usePreferredColorScheme();
  const [isRestored, setIsRestored] = useState(false);
  // Outside the error boundary, so that a restart does not open the launch link again.
  const pendingDestination = usePendingDestination();
  useDeviceStateSync(useDependencies().network);
  useRevocationSender();

  useEffect(() => {
    // If stored state is unreadable, the app starts signed out.
    void Promise.allSettled([dispatch(restorePreferences()), dispatch(restoreSession())]).then(
      () => {
        setIsRestored(true);
        hideSplashScreen();
      },
    );
  }, [dispatch]);

  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        {isRestored && <RootNavigator {...pendingDestination} />}
      </ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}
