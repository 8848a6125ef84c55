export const API_URL = `http://127.0.0.1:${process.env.EXPO_PUBLIC_API_PORT}`;
export const MAIL_URL = `http://127.0.0.1:${process.env.EXPO_PUBLIC_MAIL_PORT}`;
