import { BottomSheetModal, type BottomSheetBackdropProps } from "@gorhom/bottom-sheet";
import { NavigationContainerRefContext } from "@react-navigation/native";
import { use, useCallback, useEffect, useLayoutEffect, useRef, type ReactNode } from "react";
import { BackHandler, Keyboard, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook } from "../theme/createStylesHook";
import { RADII } from "../theme/layout";
import { ThemeProvider, useTheme } from "../theme/ThemeProvider";
import { IsInsideSheetContext } from "./IsInsideSheetContext";
import { SheetScrim } from "./SheetScrim";

const TALL_SNAP_POINTS = ["92%"];

type Props = {
  onClose: () => void;
  isTall: boolean;
  hasScrim: boolean;
  children: ReactNode;
};

/** Presents the library's modal on mount. On unmount, the library animates it out of its portal. */
export function SheetModal({ onClose, isTall, hasScrim, children }: Props) {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { top } = useSafeAreaInsets();
  const navigationContainer = use(NavigationContainerRefContext);
  const modalRef = useRef<BottomSheetModal>(null);

  // onDismiss also fires after unmounting, when calling onClose could close the next sheet.
  const onCloseRef = useRef<(() => void) | null>(null);
  useLayoutEffect(() => {
    onCloseRef.current = onClose;
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  useEffect(() => {
    const modal = modalRef.current;
    modal?.present();
    // Without dismiss(), a sheet that has not started opening would remain in the portal.
    return () => modal?.dismiss();
  }, []);

  useEffect(() => {
    if (!hasScrim) return;
    Keyboard.dismiss();
    // A sheet is drawn above the navigator, so it would cover a screen that a notification opens.
    return navigationContainer?.addListener("state", requestClose);
  }, [hasScrim, navigationContainer, requestClose]);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  const renderScrim = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <SheetScrim {...backdropProps} onPress={requestClose} />
    ),
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default, true, merges the whole sheet into one screen reader element.
      accessible={false}
      stackBehavior="push"
      topInset={top}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      enablePanDownToClose
      keyboardBehavior={isTall ? "extend" : "interactive"}
      keyboardBlurBehavior="restore"
      backdropComponent={hasScrim ? renderScrim : undefined}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={requestClose}
    >
      {/* The portal is outside a screen's own ThemeProvider. */}
      <ThemeProvider colorScheme={colorScheme}>
        <IsInsideSheetContext value>{children}</IsInsideSheetContext>
      </ThemeProvider>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  handle: { width: 40, height: 4, opacity: 0.5, backgroundColor: colors.borderStrong },
}));
