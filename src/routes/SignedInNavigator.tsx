import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { LINKING, openDestination } from "./destinations";
import { MainStack } from "./MainStack";
import { SessionEffects } from "./SessionEffects";
import { useNavigationTheme } from "./useNavigationTheme";
import type { Destination } from "./usePendingDestination";

const MainStackNavigator = MainStack.getComponent();

type Props = { destination: Destination | null; onDestinationOpened: () => void };

export function SignedInNavigator({ destination, onDestinationOpened }: Props) {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !destination) return;
    openDestination(navigationRef, destination);
    onDestinationOpened();
  }, [isReady, destination, navigationRef, onDestinationOpened]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      linking={LINKING}
      onReady={() => setIsReady(true)}
    >
      <BottomSheetModalProvider>
        <MainStackNavigator />
        <SessionEffects />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
