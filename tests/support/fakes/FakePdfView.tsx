import { View } from "react-native";
import type { PdfViewProps } from "../../../src/domain/dependencies/PdfView";

/** A test reads `uri` from the element's props, and fires its `error` event. */
export function FakePdfView(props: PdfViewProps) {
  return <View testID="pdf-view" {...props} />;
}
