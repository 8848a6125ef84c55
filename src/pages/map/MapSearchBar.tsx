import { View } from "react-native";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { SpringPressable } from "../../components/SpringPressable";
import { Text } from "../../components/Text";
import { createStylesHook } from "../../theme/createStylesHook";
import { RADII } from "../../theme/layout";
import { formatCount } from "../../utils/text";

type Props = { siteCount: number; onSearch: () => void; onOpenList: () => void };

export function MapSearchBar({ siteCount, onSearch, onOpenList }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <SpringPressable scale="row" onPress={onSearch} style={styles.searchButton}>
        <Icon name="SearchNormal1" size={22} />
        <Text
          variant="headline"
          weight="500"
          color="textSecondary"
          numberOfLines={1}
          style={styles.label}
        >
          {`Search your ${siteCount > 1 ? formatCount(siteCount, "site") : "sites"}`}
        </Text>
      </SpringPressable>
      <IconButton icon="Task" label="Site list" variant="muted" onPress={onOpenList} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  searchButton: {
    flex: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: 18,
  },
  label: { flexShrink: 1 },
}));
