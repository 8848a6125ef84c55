const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

/** Adds CanvasKit, which Skia's mock draws with, and the Node globals that the presets replace. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit({});
    this.global.nodeGlobals = { Blob, FormData, fetch };
    // Expo patches the prototype of the global FormData; a subclass keeps Node's own intact.
    this.global.FormData = class extends FormData {};
  }
};
