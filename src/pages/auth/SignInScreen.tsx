import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { StyleSheet, View } from "react-native";
import { FadeIn } from "../../components/FadeIn";
import { Icon } from "../../components/Icon";
import { Screen } from "../../components/Screen";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { Text } from "../../components/Text";
import { EmailForm } from "./EmailForm";
import { SignInHeader } from "./SignInHeader";
import type { SignInParamList } from "./SignInParamList";

export function SignInScreen({ navigation }: NativeStackScreenProps<SignInParamList, "SignIn">) {
  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.topSpacer} />
        <FadeIn>
          <SignInHeader />
        </FadeIn>
        <FadeIn index={1}>
          <EmailForm onCodeSent={(email) => navigation.navigate("CodeEntry", { email })} />
        </FadeIn>
        <View style={styles.note}>
          <Icon name="ShieldTick" size={22} color="textSecondary" />
          <Text variant="footnote" color="textSecondary" align="center">
            For authorized staff only.{"\n"}Need an account? Ask your administrator.
          </Text>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topSpacer: { flexGrow: 1 },
  note: { flexGrow: 1, alignItems: "center", justifyContent: "flex-end", gap: 10, marginTop: 12 },
});
