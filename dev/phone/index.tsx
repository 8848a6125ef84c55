import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { App } from "../../App";
import { createNativeDependencies } from "../../src/infrastructure/createNativeDependencies";
import { createFakePush } from "../fakePush";

// The API runs on the host that served this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

const dependencies = {
  ...createNativeDependencies(`http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`),
  push: createFakePush(),
};

registerRootComponent(() => <App dependencies={dependencies} />);
