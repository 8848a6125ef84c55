import { ImageManipulator } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";
import { nativePhotoPicker } from "./nativePhotoPicker";

jest.mock("expo-image-picker");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

function mockDecodedImage(size) {
  const image = { ...size, release() {}, saveAsync: async () => ({ uri: "file:///cache/a.jpg" }) };
  const context = {
    release() {},
    renderAsync: async () => image,
    resize: jest.fn().mockReturnThis(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test("resizes a rotated photo by its upright dimensions", async () => {
  launchCameraAsync.mockResolvedValue({
    assets: [{ uri: "file:///a.jpg", width: 1800, height: 1200 }],
  });
  const context = mockDecodedImage({ width: 1200, height: 1800 });

  await nativePhotoPicker.takePhoto();

  expect(context.resize).toHaveBeenCalledWith({ width: 1067, height: 1600 });
});

test("returns at most maxCount photos when the system picker ignores the limit", async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: Array(5).fill({ uri: "file:///a.heic" }) });
  mockDecodedImage({ width: 800, height: 600 });

  expect(await nativePhotoPicker.pickPhotos(2)).toHaveLength(2);
});

test("returns no photos when the user cancels", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoPicker.pickPhotos(6)).toEqual([]);
});
