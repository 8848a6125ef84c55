import type { FallbackProps } from "react-error-boundary";
import { StyleSheet } from "react-native";
import { Screen } from "../../components/Screen";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { StateMessage } from "../../components/StateMessage";
import { deleteStoredQueries } from "../../services/queryCache/queryStorage";

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  // Cached data that caused the crash would cause it again after the restart.
  const restartApp = () => void deleteStoredQueries().finally(resetErrorBoundary);
  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <StateMessage
          icon="Warning2"
          tone="critical"
          title="Something went wrong"
          message="Restart Sitewarden to carry on. Your unsent updates are saved."
          action={{ label: "Restart", icon: "Refresh", onPress: restartApp }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
});
