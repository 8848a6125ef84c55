import { View } from "react-native";
import { Text } from "../../components/Text";
import { formatHours } from "./formatting";

// At a larger scale, a total in the thousands would break across lines on a small phone.
const MAX_FONT_SCALE = 1.3;

type Props = { hours: number };

export function TotalHours({ hours }: Props) {
  return (
    <View accessible aria-label={`Total hours: ${formatHours(hours)}`}>
      <Text variant="caption" color="textSecondary">
        Total hours
      </Text>
      <Text variant="display" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatHours(hours)}
      </Text>
    </View>
  );
}
