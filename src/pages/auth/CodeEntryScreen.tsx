import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { getErrorCode } from "../../api/errors";
import { useSignIn } from "../../auth/useSignIn";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { FormField } from "../../components/FormField";
import { Icon } from "../../components/Icon";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { Shake } from "../../components/Shake";
import { Text } from "../../components/Text";
import { TextLink } from "../../components/TextLink";
import { reportSuccess } from "../../feedback/actionFeedback";
import { CODE_LENGTH, CodeInput } from "./CodeInput";
import type { SignInParamList } from "./SignInParamList";
import { useRejection } from "./useRejection";

const CODE_LABEL = "Six-digit code";

type Props = NativeStackScreenProps<SignInParamList, "CodeEntry">;

export function CodeEntryScreen({ navigation, route }: Props) {
  const { email } = route.params;
  const { requestCode, submitCode } = useSignIn();
  const rejection = useRejection();
  const [code, setCode] = useState("");
  const [pendingRequest, setPendingRequest] = useState<"verify" | "resend" | null>(null);

  async function verifyCode(completeCode: string): Promise<void> {
    setPendingRequest("verify");
    try {
      await submitCode(email, completeCode);
    } catch (error) {
      if (getErrorCode(error) === "invalid_code") setCode("");
      rejection.reportError(error);
      setPendingRequest(null);
    }
  }

  async function resendCode(): Promise<void> {
    setPendingRequest("resend");
    setCode("");
    rejection.clearMessage();
    await requestCode(email).then(() => reportSuccess("New code sent"), rejection.reportError);
    setPendingRequest(null);
  }

  function changeCode(newCode: string): void {
    if (pendingRequest || newCode === code) return;
    setCode(newCode);
    rejection.clearMessage();
    if (newCode.length === CODE_LENGTH) void verifyCode(newCode);
  }

  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
      <ScreenScrollView>
        <View style={styles.introduction}>
          <Text role="heading" variant="title1">
            Check your email
          </Text>
          <Text color="textSecondary">
            Enter the code we sent to{"\n"}
            <Text weight="700">{email}</Text>
          </Text>
        </View>
        <Shake rejectionCount={rejection.count}>
          <Card>
            <FormField label={CODE_LABEL} error={rejection.message}>
              <CodeInput
                label={CODE_LABEL}
                value={code}
                isInvalid={Boolean(rejection.message)}
                onChange={changeCode}
              />
            </FormField>
            <Row gap={6} style={styles.validity}>
              <Icon name="Timer1" size={16} color="textSecondary" />
              <Text variant="footnote" color="textSecondary">
                Valid for 10 minutes
              </Text>
            </Row>
            <Button
              label="Sign in"
              isBusy={pendingRequest === "verify"}
              isDisabled={code.length < CODE_LENGTH}
              onPress={() => void verifyCode(code)}
            />
          </Card>
        </Shake>
        <View style={styles.resend}>
          <TextLink
            label="Send a new code"
            variant="body"
            isDisabled={pendingRequest !== null}
            onPress={() => void resendCode()}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 6, marginTop: 16, marginBottom: 8 },
  validity: { alignItems: "center" },
  resend: { alignItems: "center", paddingVertical: 14 },
});
