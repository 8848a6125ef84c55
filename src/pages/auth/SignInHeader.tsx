import { StyleSheet, View } from "react-native";
import { Logo } from "../../components/Logo";
import { Text } from "../../components/Text";
import { useCurrentTime } from "../../hooks/useCurrentTime";

export function SignInHeader() {
  const hour = new Date(useCurrentTime()).getHours();
  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <Logo />
        <View style={styles.brandText}>
          <Text variant="display" allowFontScaling={false} style={styles.name}>
            Sitewarden
          </Text>
          <Text
            variant="caption"
            color="accentText"
            allowFontScaling={false}
            style={styles.tagline}
          >
            Worksite operations
          </Text>
        </View>
      </View>
      <Text role="heading" variant="title1">
        {getGreeting(hour)}
      </Text>
      <Text color="textSecondary">
        Sign in with your work email.{"\n"}We’ll send you a six-digit code.
      </Text>
    </View>
  );
}

function getGreeting(hour: number): string {
  if (hour >= 4 && hour < 12) return "Good morning";
  return hour >= 12 && hour < 18 ? "Good afternoon" : "Good evening";
}

const styles = StyleSheet.create({
  header: { gap: 6, marginBottom: 12 },
  brand: { flexDirection: "row", alignItems: "center", gap: 16, marginBottom: 34 },
  brandText: { flex: 1, gap: 3 },
  name: { fontSize: 33 },
  tagline: { letterSpacing: 1.6, textTransform: "uppercase" },
});
