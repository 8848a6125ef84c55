import { notifyManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";
import { installFakeTileArchive } from "../fakes/fakeTileArchive";

// No layout event fires under Jest, and an unmeasured sheet never opens or closes.
jest.mock("@gorhom/bottom-sheet/src/hooks/useAnimatedLayout", () => ({
  useAnimatedLayout: () =>
    jest.requireActual("react-native-reanimated").useSharedValue({
      window: { width: 390, height: 844 },
      rawContainerHeight: 844,
      containerHeight: 844,
      containerOffset: { top: 0, right: 0, bottom: 0, left: 0 },
      handleHeight: 24,
      footerHeight: 0,
      contentHeight: 400,
    }),
}));
// The test renderer assigns no native view tags, which the sheet uses to track its scroll view.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: jest.requireActual("node:crypto").randomUUID,
}));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({
  __esModule: true,
  default: {},
}));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

globalThis.FormData = jest.requireActual("react-native/Libraries/Network/FormData").default;

setUpTests();
configure({ asyncUtilTimeout: 30_000 });
// TanStack Query updates components from a timer, which may fire between a test's steps.
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(() => jest.requireMock("@react-native-async-storage/async-storage").clear());
beforeEach(() => void installFakeTileArchive());
