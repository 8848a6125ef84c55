import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.json",
  output: "src/api/generated",
  plugins: [
    "@hey-api/typescript",
    // Without throwOnError, a 4xx response resolves as a success.
    { name: "@hey-api/client-axios", throwOnError: true },
    // Each session has its own client, so every request function requires one.
    { name: "@hey-api/sdk", client: false },
  ],
});
