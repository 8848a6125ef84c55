// globalSetup.ts sets these variables before Playwright starts its workers.
export const API_URL = String(process.env.TEST_API_URL);
export const MAIL_URL = String(process.env.TEST_MAIL_URL);
export const PREVIEW_URL = String(process.env.TEST_PREVIEW_URL);
