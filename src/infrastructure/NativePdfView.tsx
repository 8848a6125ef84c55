import Pdf from "react-native-pdf";
import type { PdfViewProps } from "../domain/dependencies/PdfView";
import { createStylesHook } from "../theme/createStylesHook";

export function NativePdfView({ uri, onError }: PdfViewProps) {
  const styles = useStyles();
  return (
    <Pdf source={{ uri }} trustAllCerts={false} style={styles.pdf} onError={() => onError()} />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pdf: { flex: 1, backgroundColor: colors.background },
}));
