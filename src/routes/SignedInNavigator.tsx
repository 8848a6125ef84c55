import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { LINKING, openDestination } from "./destinations";
import { MainStack } from "./MainStack";
import { SessionEffects } from "./SessionEffects";
import { useNavigationTheme } from "./useNavigationTheme";
import type { PendingDestination } from "./usePendingDestination";
import { useStackScreenOptions } from "./useStackScreenOptions";

const MainStackNavigator = MainStack.getComponent();

export function SignedInNavigator({ destination, clearDestination }: PendingDestination) {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !destination) return;
    clearDestination();
    openDestination(navigationRef, destination);
  }, [isReady, destination, navigationRef, clearDestination]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      linking={LINKING}
      onReady={() => setIsReady(true)}
    >
      <BottomSheetModalProvider>
        <MainStackNavigator screenOptions={useStackScreenOptions()} />
        <SessionEffects />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
