import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { registerRootComponent } from "expo";
import { DesktopLayout } from "./panel/DesktopLayout";

const MAX_PHONE_WIDTH = 600;

async function startApp(): Promise<void> {
  // Skia's modules read CanvasKit when they are imported.
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  const { PreviewApp } = await import("./PreviewApp");
  registerRootComponent(PreviewApp);
}

// A wide window embeds this page in a phone-sized iframe, so the app measures a phone's window.
if (window.innerWidth > MAX_PHONE_WIDTH) {
  document.body.className = "desktop";
  registerRootComponent(DesktopLayout);
} else {
  document.body.className = "phone";
  void startApp();
}
