import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { CodeEntryScreen } from "../pages/auth/CodeEntryScreen";
import type { SignInParamList } from "../pages/auth/SignInParamList";
import { SignInScreen } from "../pages/auth/SignInScreen";
import { useNavigationTheme } from "./useNavigationTheme";
import { useStackScreenOptions } from "./useStackScreenOptions";

const Stack = createNativeStackNavigator<SignInParamList>();

export function SignedOutNavigator() {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={useStackScreenOptions()}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
