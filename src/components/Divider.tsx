import { View } from "react-native";
import { createStylesHook } from "../theme/createStylesHook";

type Props = { inset?: number };

export function Divider({ inset = 0 }: Props) {
  const styles = useStyles();
  return <View style={[styles.divider, { marginLeft: inset }]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
