import { StyleSheet, View } from "react-native";
import type { Tone } from "../theme/tones";
import { Button } from "./Button";
import { Card } from "./Card";
import { IconContainer } from "./IconContainer";
import type { IconName } from "./icons";
import { Text } from "./Text";

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; icon?: IconName; isBusy?: boolean };
};

/** The card for the empty, error, needs-connection and restricted states. */
export function StateMessage({ icon, tone, title, message, action }: Props) {
  return (
    <Card style={styles.card}>
      <IconContainer icon={icon} tone={tone} size={64} />
      <View style={styles.text}>
        <Text role="heading" variant="title3" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} isCompact style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 14, paddingVertical: 38 },
  text: { width: "100%", maxWidth: 270, gap: 6 },
  action: { minWidth: 160 },
});
