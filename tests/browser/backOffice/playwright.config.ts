import { defineConfig } from "@playwright/test";
import baseConfig from "../../../playwright.config";

/** Runs this directory alone. Its tests start their own server and need no Metro. */
export default defineConfig({ ...baseConfig, globalSetup: undefined, projects: undefined });
