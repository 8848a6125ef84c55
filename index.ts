import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./App";
import { createNativeDependencies } from "./src/infrastructure/createNativeDependencies";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error(
    "EXPO_PUBLIC_API_URL is not set. Set it to the server's address, such as " +
      "https://sitewarden.example.com, and build the app again.",
  );
}

const dependencies = createNativeDependencies(apiUrl);

registerRootComponent(() => createElement(App, { dependencies }));
